import { useBottomSheet } from '@gorhom/bottom-sheet';
import type { ReactNode, RefObject } from 'react';
import { StyleSheet } from 'react-native';
import type { TextInput } from 'react-native';
import { IconButton } from '../../../components/UI/IconButton';
import { IconTile } from '../../../components/UI/IconTile';
import { Inline, Stack } from '../../../components/UI/Layout';
import { Text } from '../../../components/UI/Text';
import { GUTTER } from '../../../constants/theme';
import { useTranscript } from '../../../state/grades';
import { useTimetable } from '../../../state/records';
import type { TabName } from '../../../types/navigation';
import { CardList } from './CardList';
import { SentenceField } from './SentenceField';

interface Props {
  tab: TabName;
  input: RefObject<TextInput | null>;
}

export function Composer({ tab, input }: Props): ReactNode {
  const sheet = useBottomSheet();
  const { semester } = useTimetable();
  const transcript = useTranscript();

  return (
    <>
      <Stack style={styles.top}>
        <Inline gap={12}>
          <IconTile icon="sparkles" tone="secondary" />
          <Stack gap={0} grow>
            <Text role="heading" variant="figure">
              Assistant
            </Text>
            <Text variant="subtitle" color="grey" numberOfLines={1}>
              {semester.name}
            </Text>
          </Stack>
          <IconButton icon="close" label="Close" onPress={() => sheet.close()} />
        </Inline>
        <SentenceField input={input} />
      </Stack>
      {transcript && <CardList tab={tab} transcript={transcript} />}
    </>
  );
}

const styles = StyleSheet.create({ top: { paddingHorizontal: GUTTER, paddingBottom: 8 } });
