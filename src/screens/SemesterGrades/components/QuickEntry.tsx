import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { Row } from '../../../components/UI/Row';
import { RowGroup } from '../../../components/UI/RowGroup';
import { ungradedSubjects } from '../../../domain/grades/courses';
import type { SemesterResult } from '../../../domain/grades/results';
import { useAttempt } from '../../../hooks/useAttempt';
import { useGradesStore } from '../../../state/grades';
import type { Subject } from '../../../types/records';
import { plural } from '../../../utils/format';

function useSubjectsOf(semesterId: string): Subject[] {
  const attempt = useAttempt();
  const subjectsOf = useGradesStore((state) => state.subjectsOf);
  const [subjects, setSubjects] = useState<Subject[]>([]);
  useEffect(() => {
    void attempt(() => subjectsOf(semesterId).then(setSubjects), 'The subjects could not be read.');
  }, [attempt, subjectsOf, semesterId]);
  return subjects;
}

function summaryNote({ semester, summary }: SemesterResult): string {
  if (summary)
    return `It counts until the courses here make up its ${plural(summary.credits, 'credit')}`;
  return semester.summary ? 'The courses now count in its place' : 'Skip typing in every course';
}

/** The quicker ways to give a semester its grades. */
export function QuickEntry({ result }: { result: SemesterResult }): ReactNode {
  const navigation = useNavigation();
  const { id: semesterId, summary } = result.semester;
  const subjects = ungradedSubjects(useSubjectsOf(semesterId), result.entries);
  const offersSummary = summary !== null || result.entries.length === 0;
  if (subjects.length === 0 && !offersSummary) return null;

  return (
    <RowGroup>
      {subjects.length > 0 && (
        <Row
          icon="list-outline"
          title="Fill from subjects"
          detail={`${plural(subjects.length, 'subject')} without a grade`}
          onPress={() => navigation.navigate('SubjectGrades', { semesterId, subjects })}
        />
      )}
      {offersSummary && (
        <Row
          icon="calculator-outline"
          tone="secondary"
          title={summary ? 'Edit the SGPA you entered' : 'Enter SGPA and credits alone'}
          detail={summaryNote(result)}
          onPress={() => navigation.navigate('SemesterSummary', { semesterId })}
        />
      )}
    </RowGroup>
  );
}
