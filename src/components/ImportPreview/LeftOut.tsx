import type { ReactNode } from 'react';
import { Row } from '../UI/Row';
import { RowGroup } from '../UI/RowGroup';
import { Section } from '../UI/Section';
import { Tag } from '../UI/Tag';

export interface Omission {
  reason: string;
  count: number;
}

export function LeftOut({ omissions }: { omissions: readonly Omission[] }): ReactNode {
  const shown = omissions.filter(({ count }) => count > 0);
  if (shown.length === 0) return null;
  return (
    <Section title="Left out" icon="remove-circle" tone="grey">
      <RowGroup>
        {shown.map(({ reason, count }) => (
          <Row key={reason} title={reason} trailing={<Tag label={String(count)} />} />
        ))}
      </RowGroup>
    </Section>
  );
}
