import type { ReactNode } from 'react';
import { SectionList } from 'react-native';
import { OpeningCountOffer } from '../../components/OpeningCountOffer';
import { Button } from '../../components/UI/Button';
import { EmptyState } from '../../components/UI/EmptyState';
import { Screen } from '../../components/UI/Screen';
import { SCREEN_CONTENT } from '../../components/UI/ScreenBody';
import { useMarking } from '../../hooks/useMarking';
import type { ScreenProps } from '../../types/navigation';
import { groupBy } from '../../utils/collections';
import { plural } from '../../utils/format';
import { BacklogCard } from './components/BacklogCard';
import { BacklogDayHeading } from './components/BacklogDayHeading';
import { useBacklog } from './useBacklog';

export function CatchUpScreen({ navigation, route }: ScreenProps<'CatchUp'>): ReactNode {
  const { mark } = useMarking();
  const { listed, unmarked } = useBacklog(route.params?.subjectId);
  const days = [...groupBy(listed, ({ date }) => date)].map(([key, data]) => ({ key, data }));

  async function attendAll(): Promise<void> {
    if (await mark(unmarked, { status: 'attended' })) leave();
  }

  // The screen still takes taps while it slides away.
  function leave(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      title="Catch up"
      subtitle={
        unmarked.length > 0 ? `${plural(unmarked.length, 'class')} unmarked` : 'Nothing is unmarked'
      }
      scroll={listed.length === 0}
      footer={
        unmarked.length > 0 ? (
          <Button
            icon="checkmark-done"
            label={unmarked.length < listed.length ? 'Mark the rest attended' : 'Mark all attended'}
            onPress={attendAll}
          />
        ) : (
          <Button label="Done" onPress={leave} />
        )
      }
    >
      {listed.length === 0 ? (
        <EmptyState
          icon="checkmark-done"
          tone="green"
          title="All caught up"
          message="A class shows here if it starts and you have not marked it."
        />
      ) : (
        <SectionList
          sections={days}
          stickySectionHeadersEnabled={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[SCREEN_CONTENT, { gap: 8 }]}
          ListHeaderComponent={<OpeningCountOffer />}
          renderSectionHeader={({ section }) => (
            <BacklogDayHeading date={section.key} entries={section.data} />
          )}
          renderItem={({ item }) => <BacklogCard entry={item} />}
        />
      )}
    </Screen>
  );
}
