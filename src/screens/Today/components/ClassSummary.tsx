import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RemarkLine } from '../../../components/Outlook';
import { STATUS_ICONS } from '../../../components/StatusBadge';
import { SubjectName } from '../../../components/SubjectName';
import { Icon } from '../../../components/UI/Icon';
import { Inline, Stack } from '../../../components/UI/Layout';
import { Text } from '../../../components/UI/Text';
import { Touchable } from '../../../components/UI/Touchable';
import { skipEffect } from '../../../domain/attendance/leave';
import type { RegisterEntry } from '../../../domain/attendance/register';
import type { Standing } from '../../../domain/attendance/standing';
import {
  forecastLine,
  outOfReachText,
  percentText,
  skipText,
  figureSentence,
} from '../../../domain/attendance/wording';
import { kindText, roomText } from '../../../domain/schedule/wording';

interface Props {
  entry: RegisterEntry;
  standing: Standing;
  spokenTimes: string;
}

/** What and where a class is, and where its subject stands. It leads to that subject. */
export function ClassSummary({ entry, standing, spokenTimes }: Props): ReactNode {
  const navigation = useNavigation();
  const { subject, forecast } = standing;
  const room = entry.scheduled?.room ?? '';
  const absence = skipEffect(standing, entry);
  const hasStarted = standing.unmarked.some(({ key }) => key === entry.key);
  const ifSkipped = absence && skipText(absence, hasStarted);
  const outOfReach = outOfReachText(standing);
  // This class's own empty buttons already show that it is unmarked.
  const hasOtherUnmarked = standing.unmarked.some(({ key }) => key !== entry.key);
  const unmarked = hasOtherUnmarked ? `${standing.unmarked.length} unmarked` : null;

  const sentences = [
    [`${subject.name} ${entry.kind}`, spokenTimes, roomText(room)].filter(Boolean).join(', '),
    figureSentence(standing),
    forecastLine(standing),
    unmarked,
    outOfReach,
    ifSkipped,
  ];

  return (
    <Touchable
      aria-label={`${sentences.filter(Boolean).join('. ')}.`}
      onPress={() => navigation.navigate('SubjectDetail', { subjectId: subject.id })}
      style={styles.summary}
    >
      <Inline gap={10}>
        <SubjectName
          subject={subject}
          detail={[kindText(entry), unmarked].filter(Boolean).join(' · ')}
        />
        <Text variant="figure" color={forecast.status} style={styles.percent}>
          {percentText(standing)}
        </Text>
      </Inline>
      <Stack gap={4}>
        <Inline wrap spread gap={4}>
          <Inline gap={6} style={styles.fact}>
            <Icon name="location-outline" size={16} color={room ? 'text' : 'grey'} />
            <Text variant={room ? 'strong' : 'detail'} color={room ? 'text' : 'grey'}>
              {roomText(room)}
            </Text>
          </Inline>
          <Inline gap={6} style={styles.fact}>
            <Icon name={STATUS_ICONS[forecast.status]} size={16} color={forecast.status} />
            <Text variant="label" color={forecast.status}>
              {forecastLine(standing)}
            </Text>
          </Inline>
        </Inline>
        {outOfReach && <RemarkLine icon="alert-circle-outline" tone="red" text={outOfReach} />}
        {ifSkipped && <RemarkLine icon="play-skip-forward-outline" tone="grey" text={ifSkipped} />}
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 10, paddingBottom: 8 },
  fact: { maxWidth: '100%' },
  percent: { flexShrink: 0 },
});
