import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { GradeBadge } from '../../../components/Grades/GradeBadge';
import { Row } from '../../../components/UI/Row';
import type { Tone } from '../../../constants/theme';
import { spokenGrade, worthOf } from '../../../domain/grades/wording';
import type { GradeEntry } from '../../../types/records';
import { plural } from '../../../utils/format';

interface Props {
  entry: GradeEntry;
  isReplaced: boolean;
}

function toneOf({ entry, isReplaced }: Props): Tone {
  if (isReplaced || !entry.countsInGpa) return 'grey';
  return entry.earnsCredit ? 'green' : 'red';
}

function factsOf({ entry, isReplaced }: Props): string[] {
  return [
    plural(entry.credits, 'credit'),
    worthOf({ points: entry.countsInGpa ? entry.points : null }),
    ...(entry.retakeOf ? ['Retake'] : []),
    ...(isReplaced ? ['Another attempt counts'] : []),
  ];
}

export function CourseRow(props: Props): ReactNode {
  const navigation = useNavigation();
  const { id, semesterId, title, grade } = props.entry;
  const facts = factsOf(props);
  return (
    <Row
      title={title}
      detail={facts.join(' · ')}
      aria-label={`${title}. Grade: ${spokenGrade(grade)}. ${facts.join('. ')}.`}
      trailing={<GradeBadge grade={grade} tone={toneOf(props)} />}
      onPress={() => navigation.navigate('GradeEditor', { semesterId, entryId: id })}
    />
  );
}
