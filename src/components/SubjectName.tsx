import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Subject } from '../types/records';
import { Inline, Stack } from './UI/Layout';
import { Text } from './UI/Text';

/** A card's title, beside a stripe in the subject's colour. */
export function SubjectName({
  subject,
  detail,
}: {
  subject: Subject;
  detail: string | null;
}): ReactNode {
  return (
    <Inline grow gap={10} align="stretch">
      <View style={[styles.stripe, { backgroundColor: subject.color }]} />
      <Stack grow gap={2}>
        <Text variant="heading">{subject.name}</Text>
        {detail ? (
          <Text variant="caption" color="grey">
            {detail}
          </Text>
        ) : null}
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({ stripe: { width: 4, borderRadius: 2 } });
