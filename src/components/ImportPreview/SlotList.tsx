import { recurrenceDates } from '@leeway/protocol/recurrence';
import { Fragment } from 'react';
import type { ReactNode } from 'react';
import { useFormatTime } from '../../hooks/useFormatTime';
import type { ImportedSlot } from '../../types/imports';
import { compareText, groupBy, sumBy } from '../../utils/collections';
import { formatDate, plural, WEEKDAY_NAMES } from '../../utils/format';
import { Disclosure } from '../UI/Disclosure';
import { Stack } from '../UI/Layout';
import { Row } from '../UI/Row';
import { Divider } from '../UI/RowGroup';
import type { ChoiceProps } from './props';
import { TickRow } from './TickRow';

interface Props extends ChoiceProps {
  slots: readonly ImportedSlot[];
}

function classesIn(slots: readonly ImportedSlot[]): string {
  return plural(
    sumBy(slots, (slot) => recurrenceDates(slot).length),
    'class',
  );
}

/** One subject's slots. Those of a group sit under one tick. */
export function SlotList({ job, choices, slots, onChange }: Props): ReactNode {
  const formatTime = useFormatTime();
  const leftOut = new Set(choices.leftOutSlotRefs);
  const inWeekOrder = [...slots].sort(
    (a, b) => a.weekday - b.weekday || compareText(a.start, b.start),
  );
  const groups = [...groupBy(inWeekOrder, ({ group = '' }) => group)].sort(([a], [b]) =>
    a.localeCompare(b, undefined, { numeric: true }),
  );

  function tickFor(members: readonly ImportedSlot[]): {
    ticked: boolean;
    onChange: (ticked: boolean) => void;
  } {
    const refs = members.map(({ portalRef }) => portalRef);
    const others = choices.leftOutSlotRefs.filter((ref) => !refs.includes(ref));
    return {
      ticked: refs.some((ref) => !leftOut.has(ref)),
      onChange: (ticked) => onChange({ leftOutSlotRefs: ticked ? others : [...others, ...refs] }),
    };
  }

  function rowOf(slot: ImportedSlot): ReactNode {
    const count = plural(recurrenceDates(slot).length, slot.kind);
    const when = slot.from === slot.until ? `${count} on ${formatDate(slot.from)}` : count;
    const text = {
      title: `${WEEKDAY_NAMES[slot.weekday]} ${formatTime(slot.start)} – ${formatTime(slot.end)}`,
      detail: slot.room ? `${when} · ${slot.room}` : when,
    };
    // A portal lists only the student's own classes, and its figure counts them all.
    if (job.imported.source === 'portal') return <Row key={slot.portalRef} {...text} />;
    return <TickRow key={slot.portalRef} {...text} {...tickFor([slot])} />;
  }

  return groups.map(([group, members]) => (
    <Fragment key={group}>
      <Divider />
      {group ? (
        <>
          <TickRow title={group} detail={classesIn(members)} {...tickFor(members)} />
          <Disclosure label={`Times of ${group}`}>
            <Stack gap={0}>{members.map(rowOf)}</Stack>
          </Disclosure>
        </>
      ) : (
        members.map(rowOf)
      )}
    </Fragment>
  ));
}
