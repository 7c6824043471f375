import type { ReactNode } from 'react';
import { Icon } from '../../../components/UI/Icon';
import { Inline, Stack } from '../../../components/UI/Layout';
import { Text } from '../../../components/UI/Text';
import type { CardRow } from '../../../domain/assistant/preview/card';
import { makeStyles } from '../../../hooks/theme';

export function FigureRow({ label, detail, before, value, status }: CardRow): ReactNode {
  const styles = useStyles();
  const figure = before ? `from ${before} to ${value}` : value;
  const sentence = [`${label}: ${figure.replaceAll('—', 'nothing counted')}`, detail]
    .filter(Boolean)
    .join('. ');

  return (
    <Inline accessible role="group" aria-label={sentence} wrap style={styles.row}>
      <Stack gap={2} style={styles.words}>
        <Text variant="label">{label}</Text>
        {detail ? (
          <Text variant="detail" color="grey">
            {detail}
          </Text>
        ) : null}
      </Stack>
      <Inline gap={6}>
        {before ? (
          <>
            <Text variant="detail" color="grey">
              {before}
            </Text>
            <Icon name="arrow-forward" size={14} />
          </>
        ) : null}
        <Text variant="heading" color={status ?? 'text'}>
          {value}
        </Text>
      </Inline>
    </Inline>
  );
}

const useStyles = makeStyles((palette) => ({
  row: { paddingTop: 10, borderTopWidth: 1, borderColor: palette.border },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
}));
