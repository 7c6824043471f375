import { dequal } from 'dequal/lite';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MarkButtons } from '../../../components/Marking/MarkButtons';
import { SubjectName } from '../../../components/SubjectName';
import { Card } from '../../../components/UI/Card';
import { Inline } from '../../../components/UI/Layout';
import type { RegisterEntry } from '../../../domain/attendance/register';
import { kindText } from '../../../domain/schedule/wording';
import { useFormatTime } from '../../../hooks/useFormatTime';
import { timetableInView, useRecordsStore } from '../../../state/records';

export const BacklogCard = memo(function BacklogCard({
  entry,
}: {
  entry: RegisterEntry;
}): ReactNode {
  const formatTime = useFormatTime();
  const subject = useRecordsStore((state) =>
    timetableInView(state).subjects.find(({ id }) => id === entry.subjectId),
  );
  if (!subject || !entry.scheduled) return null;
  const { start, end } = entry.scheduled;

  return (
    <Card style={styles.card}>
      <Inline>
        <SubjectName
          subject={subject}
          detail={`${formatTime(start)} – ${formatTime(end)} · ${kindText(entry)}`}
        />
      </Inline>
      <MarkButtons entry={entry} subjectName={subject.name} />
    </Card>
  );
}, dequal);

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 12 },
});
