import { useState } from 'react';
import type { ReactNode } from 'react';
import { RADIUS, TOUCH_TARGET } from '../../constants/theme';
import type { RegisterEntry } from '../../domain/attendance/register';
import { MARK_LABELS, remarksOn } from '../../domain/attendance/wording';
import { makeStyles, usePalette } from '../../hooks/theme';
import { useMarking } from '../../hooks/useMarking';
import { Icon } from '../UI/Icon';
import { IconButton } from '../UI/IconButton';
import { Inline, Stack } from '../UI/Layout';
import { Tag } from '../UI/Tag';
import { Text } from '../UI/Text';
import { Touchable } from '../UI/Touchable';
import { MARK_LOOKS } from './looks';
import { MarkDialog } from './MarkDialog';

interface Props {
  /** A class of today or earlier. */
  entry: RegisterEntry;
  subjectName: string;
}

const ONE_TAP_MARKS = ['attended', 'missed', 'cancelled'] as const;

/** A second tap leaves the mark as it is, so that a double tap cannot clear it. */
export function MarkButtons({ entry, subjectName }: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { mark } = useMarking();
  const [isEditing, setIsEditing] = useState(false);
  const current = (entry.own ?? entry.portal)?.status;
  const remarks = remarksOn(entry).join(' · ');

  return (
    <Stack gap={8}>
      <Inline gap={0}>
        <Inline grow wrap gap={6} role="radiogroup" aria-label={`Mark ${subjectName}`}>
          {ONE_TAP_MARKS.map((status) => {
            const { tone, icon } = MARK_LOOKS[status];
            const isCurrent = status === current;
            return (
              <Touchable
                key={status}
                role="radio"
                aria-checked={isCurrent}
                onPress={() => mark([entry], { status })}
                style={[
                  styles.button,
                  isCurrent && { backgroundColor: palette[tone], borderColor: palette[tone] },
                ]}
              >
                <Icon name={icon} size={17} color={isCurrent ? 'onTone' : tone} />
                <Text variant="caption" color={isCurrent ? 'onTone' : 'text'} style={styles.label}>
                  {MARK_LABELS[status]}
                </Text>
              </Touchable>
            );
          })}
        </Inline>
        <IconButton
          icon="ellipsis-vertical"
          label="Excuse, add a note or clear"
          onPress={() => setIsEditing(true)}
          style={styles.more}
        />
      </Inline>
      {(current === 'excused' || remarks !== '') && (
        <Inline wrap>
          {current === 'excused' && <Tag label={MARK_LABELS.excused} {...MARK_LOOKS.excused} />}
          <Text variant="detail" color="grey">
            {remarks}
          </Text>
        </Inline>
      )}
      {isEditing && (
        <MarkDialog entry={entry} subjectName={subjectName} onClose={() => setIsEditing(false)} />
      )}
    </Stack>
  );
}

const useStyles = makeStyles((palette) => ({
  button: {
    flexGrow: 1,
    minWidth: 66,
    minHeight: TOUCH_TARGET + 4,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 4,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.border,
  },
  label: { fontWeight: '600' },
  more: { marginRight: -12 },
}));
