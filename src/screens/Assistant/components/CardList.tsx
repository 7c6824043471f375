import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/UI/Button';
import { Stack } from '../../../components/UI/Layout';
import { GUTTER } from '../../../constants/theme';
import { examplesFor } from '../../../domain/assistant/examples';
import type { PreviewCard } from '../../../domain/assistant/preview/card';
import { useAssistantStore } from '../../../state/assistant';
import type { TabName } from '../../../types/navigation';
import type { Transcript } from '../../../types/transcript';
import { useOpenEditor } from '../useOpenEditor';
import { usePreview } from '../usePreview';
import { CardEditor } from './CardEditor';
import { ConfirmBar } from './ConfirmBar';
import { Examples } from './Examples';
import { ProposalCard } from './ProposalCard';

interface Props {
  tab: TabName;
  transcript: Transcript;
}

export function CardList({ tab, transcript }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const { world, context, preview, isStale, previewWith } = usePreview(transcript);
  const openEditor = useOpenEditor(world);
  const amend = useAssistantStore((state) => state.amend);
  const isAmended = useAssistantStore((state) => state.amendments.size > 0);
  const keepAmendmentsOf = useAssistantStore((state) => state.keepAmendmentsOf);
  const [edited, setEdited] = useState<PreviewCard | null>(null);

  const suggestsPaste =
    tab === 'Timetable' || (tab === 'Today' && world.timetable.slots.length === 0);
  const examples = <Examples sentences={examplesFor(tab, context)} suggestsPaste={suggestsPaste} />;
  const reset = (
    <Button
      variant="plain"
      icon="arrow-undo-outline"
      label="Reset the cards"
      onPress={() => keepAmendmentsOf([])}
    />
  );

  return (
    <Stack gap={0} grow style={{ paddingBottom: bottom }}>
      <BottomSheetFlatList
        data={preview.cards}
        renderItem={({ item }: { item: PreviewCard }) => (
          <ProposalCard
            card={item}
            onAmend={(proposals) => amend(item.key, proposals)}
            onEdit={() => setEdited(item)}
            onOpenEditor={openEditor}
          />
        )}
        ListEmptyComponent={isAmended ? null : examples}
        ListFooterComponent={isAmended ? reset : null}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.cards}
      />
      <ConfirmBar preview={preview} isStale={isStale} />
      {edited && (
        <CardEditor
          card={edited}
          context={context}
          problemWith={(proposal) =>
            previewWith(edited.key, proposal).cards.find(({ key }) => key === edited.key)?.problem
          }
          onDone={(proposal) => amend(edited.key, [proposal])}
          onClose={() => setEdited(null)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 10, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: GUTTER },
});
