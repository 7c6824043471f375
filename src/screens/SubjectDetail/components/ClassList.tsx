import { useState } from 'react';
import type { ReactNode } from 'react';
import { MarkDialog } from '../../../components/Marking/MarkDialog';
import { Button } from '../../../components/UI/Button';
import { Row } from '../../../components/UI/Row';
import { RowGroup } from '../../../components/UI/RowGroup';
import { KIND_LABELS } from '../../../constants/classKinds';
import type { RegisterEntry } from '../../../domain/attendance/register';
import { remarksOn, whenText } from '../../../domain/attendance/wording';
import { useFormatTime } from '../../../hooks/useFormatTime';
import { lookOfClass } from './dayLooks';

const FIRST_PAGE = 5;
const LATER_PAGES = 30;

export function ClassList({
  entries,
  subjectName,
}: {
  entries: RegisterEntry[];
  subjectName: string;
}): ReactNode {
  const formatTime = useFormatTime();
  const [limit, setLimit] = useState(FIRST_PAGE);
  const [editedKey, setEditedKey] = useState<string>();
  const edited = entries.find(({ key }) => key === editedKey);

  return (
    <>
      <RowGroup>
        {entries.slice(0, limit).map((entry) => {
          const { label, ...look } = lookOfClass(entry);
          const when = whenText(entry, formatTime);
          const weight = entry.units > 1 ? `, counts as ${entry.units}` : '';
          const details = [label, KIND_LABELS[entry.kind] + weight, ...remarksOn(entry)];
          return (
            <Row
              key={entry.key}
              {...look}
              title={when}
              detail={details.join(' · ')}
              aria-label={`${when}: ${details.join('. ')}`}
              onPress={() => setEditedKey(entry.key)}
            />
          );
        })}
        {entries.length > limit && (
          <Button
            variant="plain"
            label={`Show earlier classes (${entries.length - limit})`}
            onPress={() => setLimit(limit + LATER_PAGES)}
          />
        )}
      </RowGroup>
      {edited && (
        <MarkDialog
          entry={edited}
          subjectName={subjectName}
          onClose={() => setEditedKey(undefined)}
        />
      )}
    </>
  );
}
