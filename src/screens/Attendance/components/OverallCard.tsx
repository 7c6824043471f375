import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FigureHero } from '../../../components/FigureHero';
import { ImportedAge } from '../../../components/ImportedAge';
import { ReportDialog } from '../../../components/ReportDialog';
import { Button } from '../../../components/UI/Button';
import { Inline } from '../../../components/UI/Layout';
import { UnmarkedLink } from '../../../components/UnmarkedLink';
import { overallOf } from '../../../domain/attendance/standing';
import type { Standing } from '../../../domain/attendance/standing';
import { useSettings } from '../../../state/records';
import { sumBy } from '../../../utils/collections';

export function OverallCard({ standings }: { standings: readonly Standing[] }): ReactNode {
  const navigation = useNavigation();
  const [isReporting, setIsReporting] = useState(false);
  const overall = overallOf(standings, useSettings().defaultTargetPct);

  return (
    <FigureHero title="Overall" figure={overall}>
      <ImportedAge />
      <UnmarkedLink count={sumBy(standings, ({ unmarked }) => unmarked.length)} />
      <Inline wrap style={styles.actions}>
        <Button
          variant="dashed"
          icon="airplane-outline"
          label="Plan leave"
          onPress={() => navigation.navigate('LeavePlanner')}
          style={styles.action}
        />
        <Button
          variant="dashed"
          icon="share-outline"
          label="Report"
          onPress={() => setIsReporting(true)}
          style={styles.action}
        />
      </Inline>
      {isReporting && <ReportDialog standings={standings} onClose={() => setIsReporting(false)} />}
    </FigureHero>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: 4 },
  action: { flexGrow: 1, paddingHorizontal: 8 },
});
