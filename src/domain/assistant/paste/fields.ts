import { CLASS_KINDS } from '@leeway/protocol/classes';
import { kindIn } from '@leeway/protocol/kindWords';
import { hasAny } from '../clauses/roles';
import { readClause } from '../intents/readClause';
import type { ParseContext, Proposal } from '../proposals';
import { implied, is } from '../recognisers/facts';
import type { Fact } from '../recognisers/facts';
import type { Lexicon } from '../recognisers/scan';
import { recognise } from '../recognisers/settle';
import type { FieldName } from '../vocabulary/fields';
import { isEmptyCell } from './cells';

/** A value whose column or label says what it is. */
export type Field = readonly [name: FieldName | undefined, value: string];

const LEADING_CODE = /^([A-Z]{2,5}[ -]?\d{3,4}[A-Z]?)\b(?:-\d+)?[\s:–-]*/;
const TRAILING_KIND = / \(?(lecture|lab|laboratory|practical|tutorial)\)?$/i;
const NO_ROOM = /^(tba|tbd|n\/a)$/i;

function typed(type: 'word' | 'code', text = ''): Fact[] {
  return text ? [{ type, text, gap: ' ', word: text.toLowerCase().replaceAll(' ', '') }] : [];
}

/** Unless it is one of the student's subjects, the whole value is a name, whatever its words. */
function subjectFacts(values: string[], lexicon: Lexicon): Fact[] {
  const understood = values
    .map((value) => recognise(value, lexicon))
    .filter((facts) => hasAny(facts, 'subject', 'free', 'holiday'))
    .find((facts) =>
      facts.every((fact) =>
        is(fact, 'subject', 'free', 'holiday', 'code', 'filler', 'dash', ...CLASS_KINDS),
      ),
    );
  if (understood) return understood.filter((fact) => !is(fact, 'code'));

  const code = values.map((value) => LEADING_CODE.exec(value)?.[1]).find(Boolean);
  const title = values.map((value) => value.replace(LEADING_CODE, '')).find(Boolean) ?? '';
  const kind = kindIn(TRAILING_KIND.exec(title)?.[1] ?? '');
  return [
    ...typed('code', code),
    ...typed('word', title.replace(TRAILING_KIND, '')),
    ...(kind ? [implied({ type: kind })] : []),
  ];
}

/** The classes in one row of a table, or under one set of labels. */
export function readFields(
  fields: readonly Field[],
  lexicon: Lexicon,
  context: ParseContext,
): Proposal[] {
  const valuesOf = (...names: FieldName[]): string[] =>
    names.flatMap((wanted) =>
      fields.flatMap(([name, value]) => (name === wanted && !isEmptyCell(value) ? value : [])),
    );

  const when = [...valuesOf('day'), valuesOf('time', 'start', 'end').join(' - ')];
  const times = recognise(when.join(' '), lexicon);
  const hasEnd = times.some((fact) => is(fact, 'time') && fact.end);
  const kind = kindIn(valuesOf('kind').join(' '));
  const room = valuesOf('room').join(' ').replace(NO_ROOM, '');

  return readClause(
    [
      ...subjectFacts(valuesOf('subject'), lexicon),
      implied({ type: 'stop' }),
      ...times,
      ...(hasEnd ? [] : recognise(valuesOf('length').join(' '), lexicon)),
      ...(kind ? [implied({ type: kind })] : []),
      ...(room ? [implied({ type: 'room', room })] : []),
      ...valuesOf('rhythm').map(() => implied({ type: 'doubt' })),
    ],
    context,
  );
}
