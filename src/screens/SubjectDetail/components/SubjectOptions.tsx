import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { ReportDialog } from '../../../components/ReportDialog';
import { Row } from '../../../components/UI/Row';
import { RowGroup } from '../../../components/UI/RowGroup';
import { Section } from '../../../components/UI/Section';
import { markedAs } from '../../../domain/attendance/counting';
import type { Standing } from '../../../domain/attendance/standing';
import { openingText, POLICY_TEXT } from '../../../domain/attendance/wording';
import { useExcusedPolicy } from '../../../hooks/useExcusedPolicy';
import { useSave } from '../../../hooks/useSave';

export function SubjectOptions({ standing }: { standing: Standing }): ReactNode {
  const { id: subjectId, opening } = standing.subject;
  const navigation = useNavigation();
  const save = useSave();
  const [isReporting, setIsReporting] = useState(false);
  const { policy, ask } = useExcusedPolicy();

  async function changePolicy(): Promise<void> {
    const answer = await ask();
    if (answer) await save(answer, 'Changed for every subject');
  }

  return (
    <Section title="More" icon="options-outline">
      <RowGroup>
        <Row
          icon="airplane-outline"
          title="Plan leave"
          detail="See which days are safe to take off"
          onPress={() => navigation.navigate('LeavePlanner')}
        />
        <Row
          icon="play-skip-forward-outline"
          title="Opening count"
          detail={opening ? openingText(opening) : 'Start from your college’s figure'}
          onPress={() => navigation.navigate('OpeningCount', { subjectId })}
        />
        {(policy !== null || markedAs(standing.history, 'excused').length > 0) && (
          <Row
            icon="document-text-outline"
            title="Duty and medical leave"
            detail={POLICY_TEXT[policy ?? 'ignored']}
            onPress={changePolicy}
          />
        )}
        <Row
          icon="share-outline"
          title="Report"
          detail="A PDF or CSV of this subject"
          onPress={() => setIsReporting(true)}
        />
      </RowGroup>
      {isReporting && <ReportDialog standings={[standing]} onClose={() => setIsReporting(false)} />}
    </Section>
  );
}
