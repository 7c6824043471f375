import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GUTTER } from '../constants/theme';
import { AssistantButton } from './AssistantButton';
import { SyncBadge } from './Sync/SyncBadge';
import { Inline, Stack } from './UI/Layout';
import { ScreenBody } from './UI/ScreenBody';
import type { ScreenBodyProps } from './UI/ScreenBody';
import { ScreenFrame } from './UI/ScreenFrame';
import { Text } from './UI/Text';

interface Props extends ScreenBodyProps {
  title: string;
  subtitle: string;
  /** Icon buttons, before the assistant's. */
  actions?: ReactNode;
  chips?: ReactNode;
}

export function TabScreen({ title, subtitle, actions, chips, ...body }: Props): ReactNode {
  return (
    <ScreenFrame edges={['top', 'left', 'right']}>
      <Stack gap={4} style={styles.header}>
        <Inline>
          <Stack gap={2} grow>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Inline wrap style={styles.tight}>
              <Text variant="subtitle" color="grey">
                {subtitle}
              </Text>
              <SyncBadge />
            </Inline>
          </Stack>
          {actions}
          <AssistantButton />
        </Inline>
        <Inline wrap style={styles.tight}>
          {chips}
        </Inline>
      </Stack>
      <ScreenBody {...body} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingTop: 14, paddingBottom: 2 },
  tight: { rowGap: 0 },
});
