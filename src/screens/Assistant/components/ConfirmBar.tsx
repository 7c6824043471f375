import { useBottomSheet } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/UI/Button';
import { Inline } from '../../../components/UI/Layout';
import { Text } from '../../../components/UI/Text';
import { GUTTER } from '../../../constants/theme';
import type { Preview } from '../../../domain/assistant/preview/preview';
import { savedText, pendingText } from '../../../domain/assistant/preview/summary';
import { makeStyles } from '../../../hooks/theme';
import { useDevice } from '../../../hooks/useDevice';
import { useExcusedPolicy } from '../../../hooks/useExcusedPolicy';
import { useSave } from '../../../hooks/useSave';
import { useAssistantStore } from '../../../state/assistant';

interface Props {
  preview: Preview;
  isStale: boolean;
}

export function ConfirmBar({ preview, isStale }: Props): ReactNode {
  const styles = useStyles();
  const sheet = useBottomSheet();
  const save = useSave();
  const { hapticTap } = useDevice();
  const { askOnFirstUse } = useExcusedPolicy();
  const type = useAssistantStore((state) => state.type);
  const { blocking, unread, saving, changes } = preview;

  async function confirm(): Promise<void> {
    if (isStale) return;
    const excuses = saving.some(
      ({ proposal }) => 'status' in proposal && proposal.status === 'excused',
    );
    const policy = excuses ? await askOnFirstUse('excused') : [];
    if (!policy || !(await save([...policy, ...changes], savedText(preview)))) return;

    hapticTap();
    Keyboard.dismiss();
    type(unread.map(({ quote }) => quote).join('\n'));
    if (unread.length === 0) sheet.close();
  }

  if (saving.length + blocking.length === 0) return null;
  return (
    <Inline wrap gap={12} style={styles.bar}>
      <Text
        aria-live="polite"
        variant="detail"
        color={blocking.length > 0 ? 'amber' : 'grey'}
        style={styles.summary}
      >
        {pendingText(preview)}
      </Text>
      <Button
        label="Confirm"
        icon="checkmark"
        disabled={blocking.length > 0}
        onPress={confirm}
        style={styles.confirm}
      />
    </Inline>
  );
}

const useStyles = makeStyles((palette) => ({
  bar: {
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
  summary: { flexGrow: 1, flexBasis: 130 },
  confirm: { flexGrow: 1, minWidth: 130 },
}));
