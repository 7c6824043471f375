/** A failure whose message is written for the student, and is shown to them as it is. */
export class StudentError extends Error {}

export function messageFor(error: unknown, fallback: string): string {
  return error instanceof StudentError ? error.message : fallback;
}
