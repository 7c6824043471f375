import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/UI/Icon';
import { Inline } from '../../../components/UI/Layout';
import { Text } from '../../../components/UI/Text';
import { Touchable } from '../../../components/UI/Touchable';
import type { ScheduledClass } from '../../../domain/schedule/classes';
import type { InLane } from '../../../domain/schedule/lanes';
import { roomText } from '../../../domain/schedule/wording';
import { makeStyles } from '../../../hooks/theme';
import { useFormatTime } from '../../../hooks/useFormatTime';
import type { Subject } from '../../../types/records';
import { formatDate } from '../../../utils/format';
import type { GridScale } from '../gridScale';
import { nameLines } from '../nameLines';

const LINE_HEIGHT = 13;
/** The gap between blocks, the coloured edge and the padding. */
const TRIM_HEIGHT = 9;

interface Props extends InLane<ScheduledClass> {
  subject: Subject;
  scale: GridScale;
}

export function ClassBlock({ item, lane, lanes, subject, scale }: Props): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const formatTime = useFormatTime();
  const { slotId, date, start, end, room, kind } = item;
  const overlaps = lanes > 1;

  const top = scale.yOf(start);
  const height = scale.yOf(end) - top;
  const lines = Math.floor((height - TRIM_HEIGHT) / (LINE_HEIGHT * scale.fontScale));
  const showsKind = kind !== 'lecture' && lines > 3;
  const linesForName = lines - Number(room !== '' || overlaps) - Number(showsKind);
  const when = `${formatDate(date, 'long')}, ${formatTime(start)} to ${formatTime(end)}`;

  return (
    <Touchable
      aria-label={`${subject.name} ${kind}, ${when}, ${roomText(room)}${overlaps ? '. Overlaps another class' : ''}`}
      onPress={() => navigation.navigate('SlotEditor', { slotId, date })}
      style={[
        styles.place,
        { top, height, left: `${(lane * 100) / lanes}%`, width: `${100 / lanes}%` },
      ]}
    >
      <View style={[styles.ground, overlaps && styles.overlapping]}>
        <View style={{ height: 3, backgroundColor: subject.color }} />
        <View style={[styles.block, { backgroundColor: `${subject.color}40` }]}>
          {nameLines(subject.name, linesForName).map(({ text, numberOfLines }, index) => (
            <Text key={index} numberOfLines={numberOfLines} style={[styles.text, styles.name]}>
              {text}
            </Text>
          ))}
          {showsKind && (
            <Text numberOfLines={1} style={styles.text}>
              {kind}
            </Text>
          )}
          <Inline gap={1}>
            {overlaps && <Icon name="warning" size={12} color="amber" />}
            <Text numberOfLines={1} style={styles.text}>
              {room}
            </Text>
          </Inline>
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((palette) => ({
  // Above the empty cells, which come later so that a screen reader reaches the classes first.
  place: { position: 'absolute', zIndex: 1, padding: 1 },
  ground: { flex: 1, borderRadius: 6, overflow: 'hidden', backgroundColor: palette.surface },
  overlapping: { borderWidth: 1, borderStyle: 'dashed', borderColor: palette.amber },
  block: { flex: 1, paddingLeft: 3, paddingRight: 1, paddingTop: 3 },
  text: { fontSize: 11, lineHeight: LINE_HEIGHT, letterSpacing: -0.2 },
  name: { flexShrink: 0, fontWeight: '600' },
}));
