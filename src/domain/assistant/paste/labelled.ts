import { fieldNamed } from '../vocabulary/fields';
import type { FieldName } from '../vocabulary/fields';
import type { BlockReader } from './block';
import { readFields } from './fields';
import type { Field } from './fields';

const LABELLED = /^([^:\t]{2,20})(?::\s*|\t)([^\t]*)$/;
const MAX_FIELDS = 12;

function fieldsFrom(lines: readonly string[], start: number): Field[] {
  const fields = new Map<string, Field>();
  for (const line of lines.slice(start, start + MAX_FIELDS)) {
    const [, label = '', value = ''] = LABELLED.exec(line.trim()) ?? [];
    const name = fieldNamed(label);
    if (!name || fields.has(label)) break;
    fields.set(label, [name, value.trim()]);
  }
  return [...fields.values()];
}

const has = (fields: Field[], ...names: FieldName[]): boolean =>
  fields.some(([name]) => name && names.includes(name));

/** One class on lines such as "Day: Tuesday" and "Room: K17". Its name may head them, unlabelled. */
export const readLabelled: BlockReader = (lines, start, lexicon, context) => {
  const own = fieldsFrom(lines, start);
  const below = own.length > 0 ? [] : fieldsFrom(lines, start + 1);
  const isHeaded = below.length > 0 && !has(below, 'subject');
  const fields: Field[] = isHeaded ? [['subject', lines[start]?.trim() ?? ''], ...below] : own;
  if (!has(fields, 'subject') || !has(fields, 'time', 'start')) return null;

  const quote = fields.map(([, value]) => value).join(' ');
  const proposals = readFields(fields, lexicon, context).map((proposal) => ({
    ...proposal,
    quote,
  }));
  return { height: fields.length, proposals };
};
