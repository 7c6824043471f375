import type { ReactNode } from 'react';
import { Stack } from './Layout';
import { Text } from './Text';

/** A title over its detail, taking the room that the rest of a row leaves. */
export function RowText({ title, detail }: { title: string; detail?: string }): ReactNode {
  return (
    <Stack gap={2} grow>
      <Text variant="strong">{title}</Text>
      {detail ? (
        <Text variant="detail" color="grey">
          {detail}
        </Text>
      ) : null}
    </Stack>
  );
}
