import { toNestErrors } from '@hookform/resolvers';
import type { FieldError, FieldValues, Resolver } from 'react-hook-form';
import type * as z from 'zod/mini';

/** Under Metro, the ready-made resolvers bring in a second copy of react-hook-form. */
export function schemaResolver<Typed extends FieldValues, Checked>(
  schema: z.ZodMiniType<Checked, Typed>,
): Resolver<Typed, unknown, Checked> {
  return (typed, _, options) => {
    const result = schema.safeParse(typed);
    if (result.success) return { values: result.data, errors: {} };
    const byField: Record<string, FieldError> = {};
    for (const { path, code, message } of result.error.issues) {
      byField[path.join('.') || 'root'] ??= { type: code, message };
    }
    return { values: {}, errors: toNestErrors(byField, options) };
  };
}
