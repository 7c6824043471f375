import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MARK_LOOKS } from '../../../components/Marking/looks';
import { Card } from '../../../components/UI/Card';
import { IconTile } from '../../../components/UI/IconTile';
import { Inline, Stack } from '../../../components/UI/Layout';
import { Text } from '../../../components/UI/Text';
import { markedAs } from '../../../domain/attendance/counting';
import type { Standing } from '../../../domain/attendance/standing';
import { classesText, MARK_OPTIONS, POLICY_TEXT } from '../../../domain/attendance/wording';

export function StatTiles({
  standing: { tally, history, excusedPolicy },
}: {
  standing: Standing;
}): ReactNode {
  const counts = {
    attended: classesText(tally.attended, tally),
    missed: classesText(tally.held - tally.attended, tally),
    cancelled: markedAs(history, 'cancelled').length,
    excused: markedAs(history, 'excused').length,
  };

  return (
    <Inline wrap gap={10} align="stretch">
      {MARK_OPTIONS.map(({ value, label }) => (
        <Card
          key={value}
          accessible
          role="group"
          aria-label={`${label}: ${counts[value]}`}
          style={styles.tile}
        >
          <IconTile {...MARK_LOOKS[value]} size={38} />
          <Stack gap={0}>
            <Text variant="figure">{counts[value]}</Text>
            <Text variant="caption" color="grey">
              {label}
            </Text>
          </Stack>
        </Card>
      ))}
      {counts.excused > 0 && (
        <Text variant="caption" color="grey" style={styles.note}>
          {POLICY_TEXT[excusedPolicy ?? 'ignored']}.
        </Text>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  // Two to a row, and one to a row when large text needs the room.
  tile: { flexGrow: 1, minWidth: '48%', flexDirection: 'row', alignItems: 'center', padding: 12 },
  note: { width: '100%' },
});
