import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { Row } from '../../../components/UI/Row';
import { RowGroup } from '../../../components/UI/RowGroup';
import { Section } from '../../../components/UI/Section';
import { Text } from '../../../components/UI/Text';
import type { FailedRecord } from '../../../db/syncQueue';
import { ENTITY_NOUNS } from '../../../domain/records/entities';
import { useSyncActions } from '../../../state/sync';
import type { TaggedRecord } from '../../../types/records';
import { formatDate, WEEKDAY_NAMES } from '../../../utils/format';

const MOST_SHOWN = 30;

function nameOf({ entity, record }: TaggedRecord): string {
  switch (entity) {
    case 'settings':
      return 'Target and grading';
    case 'semester':
    case 'subject':
      return record.name;
    case 'slot':
      return WEEKDAY_NAMES[record.weekday];
    case 'session':
      return formatDate(record.date);
    case 'specialDay':
      return formatDate(record.from);
    case 'gradeEntry':
      return record.title;
  }
}

export function FailedList({ count }: { count: number }): ReactNode {
  const { listFailed } = useSyncActions();
  const [records, setRecords] = useState<FailedRecord[]>([]);
  useEffect(() => {
    listFailed(MOST_SHOWN).then(setRecords, console.error);
  }, [count, listFailed]);

  return (
    <Section title="Failed to upload" icon="alert-circle" tone="red">
      <Text color="grey">These are safe on this phone. The rest of your data syncs as usual.</Text>
      <RowGroup>
        {records.map((failed) => (
          <Row
            key={failed.record.id}
            title={`${nameOf(failed)} (${ENTITY_NOUNS[failed.entity]})`}
            detail={failed.failure}
          />
        ))}
        {count > MOST_SHOWN && <Row title={`And ${count - MOST_SHOWN} more`} />}
      </RowGroup>
    </Section>
  );
}
