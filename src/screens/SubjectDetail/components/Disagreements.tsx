import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ChipGroup } from '../../../components/UI/ChipGroup';
import { Stack } from '../../../components/UI/Layout';
import { RowGroup } from '../../../components/UI/RowGroup';
import { Section } from '../../../components/UI/Section';
import { Text } from '../../../components/UI/Text';
import { planWhoseMarkCounts } from '../../../domain/attendance/marking';
import { isDisputed } from '../../../domain/attendance/register';
import type { Standing } from '../../../domain/attendance/standing';
import { MARK_LABELS, portalWordOf, whenText } from '../../../domain/attendance/wording';
import { useFormatTime } from '../../../hooks/useFormatTime';
import { useSave } from '../../../hooks/useSave';

const SETTLED = { own: 'Your mark now counts', portal: 'The portal’s mark now counts' };

export function Disagreements({ standing }: { standing: Standing }): ReactNode {
  const save = useSave();
  const formatTime = useFormatTime();
  const disputed = standing.history.filter(isDisputed).reverse();
  if (disputed.length === 0) return null;

  return (
    <Section title="You and the portal differ" icon="git-compare-outline" tone="amber">
      <Text variant="detail" color="grey">
        Choose which mark counts in Leeway. Only your teacher can correct the portal.
      </Text>
      <RowGroup>
        {disputed.map((entry) => (
          <Stack key={entry.key} gap={2} style={styles.row}>
            <Text variant="strong">{whenText(entry, formatTime)}</Text>
            <ChipGroup
              label={`Which mark counts for ${whenText(entry, formatTime)}`}
              options={[
                {
                  value: 'portal',
                  label: `Portal: ${portalWordOf(entry.portal)}`,
                },
                {
                  value: 'own',
                  label: `You: ${MARK_LABELS[entry.own.status]}`,
                },
              ]}
              selected={entry.mark === entry.own ? 'own' : 'portal'}
              onSelect={(whose) => save(planWhoseMarkCounts(entry, whose), SETTLED[whose])}
            />
          </Stack>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: 12, paddingBottom: 8 } });
