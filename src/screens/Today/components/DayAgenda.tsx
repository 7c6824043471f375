import type { LocalDate } from '@leeway/protocol/dates';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { OpeningCountOffer } from '../../../components/OpeningCountOffer';
import { specialDayLook } from '../../../components/specialDayLook';
import { Notice } from '../../../components/UI/Notice';
import { SCREEN_CONTENT } from '../../../components/UI/ScreenBody';
import { registerBetween } from '../../../domain/attendance/register';
import { timesCross } from '../../../domain/schedule/ranges';
import { specialDayOn } from '../../../domain/schedule/specialDays';
import { specialDayText } from '../../../domain/schedule/wording';
import { useCurrentTimetable } from '../../../state/records';
import { useHighlights } from '../useHighlights';
import { useScrollToCard } from '../useScrollToCard';
import { ClassCard } from './ClassCard';
import { FreeDay } from './FreeDay';
import { WholeDayMarks } from './WholeDayMarks';

export function DayAgenda({ date, isToday }: { date: LocalDate; isToday: boolean }): ReactNode {
  const timetable = useCurrentTimetable();
  const entries = registerBetween(timetable, date, date);
  const special = specialDayOn(timetable.specialDays, date);
  const highlights = useHighlights(entries);
  const [firstHighlighted] = highlights.keys();
  const { listRef, onListLayout, onCardLayout } = useScrollToCard(firstHighlighted);

  const classes = entries.flatMap(({ scheduled }) => scheduled ?? []);
  const overlapping = classes.filter((one) =>
    classes.some((other) => other !== one && timesCross(one, other)),
  );
  const wholeDay = entries.length > 1 && <WholeDayMarks entries={entries} isToday={isToday} />;

  return (
    <ScrollView
      ref={listRef}
      contentContainerStyle={SCREEN_CONTENT}
      keyboardShouldPersistTaps="handled"
      onLayout={onListLayout}
    >
      {entries.length === 0 && <FreeDay date={date} isToday={isToday} special={special} />}
      {entries.length > 0 && special && (
        <Notice {...specialDayLook(special)} message={specialDayText(special)} />
      )}
      {!isToday && wholeDay}
      {entries.map((entry) => (
        <View key={entry.key} onLayout={(event) => onCardLayout(entry.key, event)}>
          <ClassCard
            entry={entry}
            highlight={highlights.get(entry.key)}
            overlaps={overlapping.some(({ key }) => key === entry.key)}
          />
        </View>
      ))}
      {isToday && wholeDay}
      {isToday && <OpeningCountOffer />}
    </ScrollView>
  );
}
