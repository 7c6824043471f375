import { dequal } from 'dequal/lite';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { MarkButtons } from '../../../components/Marking/MarkButtons';
import { Card } from '../../../components/UI/Card';
import { Inline } from '../../../components/UI/Layout';
import { Tag } from '../../../components/UI/Tag';
import { Text } from '../../../components/UI/Text';
import type { RegisterEntry } from '../../../domain/attendance/register';
import type { Highlight } from '../../../domain/schedule/highlight';
import { makeStyles } from '../../../hooks/theme';
import { useFormatTime } from '../../../hooks/useFormatTime';
import { useStanding } from '../../../hooks/useStandings';
import { ClassSummary } from './ClassSummary';
import { Countdown } from './Countdown';

interface Props {
  entry: RegisterEntry;
  highlight: Highlight | undefined;
  overlaps: boolean;
}

/** Compared by value, since the day's entries are built afresh after every mark. */
export const ClassCard = memo(function ClassCard({ entry, highlight, overlaps }: Props): ReactNode {
  const styles = useStyles();
  const formatTime = useFormatTime();
  const standing = useStanding(entry.subjectId);
  if (!standing) return null;

  const { scheduled } = entry;
  const { start, end } = scheduled ?? entry;
  const times = [start, end].filter((time) => time !== null).map(formatTime);

  return (
    <Card
      role="group"
      aria-label={standing.subject.name}
      style={[styles.card, highlight === 'current' && styles.current]}
    >
      <Inline wrap spread style={styles.when}>
        <Text variant="label" color={highlight === 'current' ? 'primary' : 'grey'}>
          {times.join(' – ') || 'Time not set'}
        </Text>
        {overlaps && <Tag icon="warning" tone="amber" label="Overlap" />}
        {highlight && scheduled && <Countdown span={scheduled} highlight={highlight} />}
      </Inline>
      <ClassSummary entry={entry} standing={standing} spokenTimes={times.join(' to ')} />
      <MarkButtons entry={entry} subjectName={standing.subject.name} />
    </Card>
  );
}, dequal);

const useStyles = makeStyles((palette) => ({
  card: { gap: 4, paddingTop: 10, padding: 14, borderWidth: 2, borderColor: 'transparent' },
  current: { borderColor: palette.primary, boxShadow: `0 4px 18px ${palette.fill.primary}40` },
  when: { minHeight: 24 },
}));
