import * as z from 'zod';

/** Text that holds JSON. Pipe it into the schema of what it should hold. */
export const jsonSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('Must be JSON');
    return z.NEVER;
  }
});
