import { StandardSchemaValidationPipe } from '@nestjs/common';
import * as z from 'zod';
import { Refusal } from './refusal.js';

type Issues = Parameters<typeof z.prettifyError>[0]['issues'];

export function describeIssues(issues: Issues): string {
  return issues
    .map(({ path = [], message }) => [z.core.toDotPath(path), message].filter(Boolean).join(': '))
    .join('; ');
}

/** Checks each `@Body({ schema })` and `@Query({ schema })`. */
export const validationPipe = new StandardSchemaValidationPipe({
  exceptionFactory: (issues) => new Refusal('invalid_request', describeIssues(issues)),
});
