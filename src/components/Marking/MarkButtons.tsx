import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { RegisterEntry } from '../../domain/attendance/register';
import { MARK_LABELS, remarksOn } from '../../domain/attendance/wording';
import { useMarking } from '../../hooks/useMarking';
import { IconButton } from '../UI/IconButton';
import { Inline, Stack } from '../UI/Layout';
import { Tag } from '../UI/Tag';
import { Text } from '../UI/Text';
import { MARK_LOOKS } from './looks';
import { MarkChoice } from './MarkChoice';
import { MarkDialog } from './MarkDialog';

interface Props {
  /** A class of today or earlier. */
  entry: RegisterEntry;
  subjectName: string;
}

/** A second tap leaves the mark as it is, so that a double tap cannot clear it. */
export function MarkButtons({ entry, subjectName }: Props): ReactNode {
  const { mark } = useMarking();
  const [isEditing, setIsEditing] = useState(false);
  const current = (entry.own ?? entry.portal)?.status;
  const remarks = remarksOn(entry).join(' · ');

  return (
    <Stack gap={8}>
      <Inline gap={0}>
        <MarkChoice
          compact
          label={`Mark ${subjectName}`}
          selected={current}
          onSelect={(status) => mark([entry], { status })}
        />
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

const styles = StyleSheet.create({ more: { marginRight: -12 } });
