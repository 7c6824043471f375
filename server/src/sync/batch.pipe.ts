import { SYNC_LIMITS, syncBlobSchema } from '@leeway/protocol/sync';
import type { SyncBlob } from '@leeway/protocol/sync';
import { Injectable } from '@nestjs/common';
import type { PipeTransform } from '@nestjs/common';
import * as z from 'zod';
import { Refusal } from '../common/refusal.js';
import { describeIssues } from '../common/validation.js';

const ISSUES_DESCRIBED = 5;

export const batchSchema = z.compile(z.array(syncBlobSchema).max(SYNC_LIMITS.batchRows), {
  strict: true,
});

/** Names every invalid row, so that the client can set those aside and send the rest. */
@Injectable()
export class BatchPipe implements PipeTransform<unknown, SyncBlob[]> {
  transform(body: unknown): SyncBlob[] {
    if (!Array.isArray(body)) throw new Refusal('invalid_request', 'Send a JSON array of rows.');
    if (body.length > SYNC_LIMITS.batchRows) {
      throw new Refusal('too_large', `Send at most ${SYNC_LIMITS.batchRows} rows at a time.`);
    }

    const { data, error } = batchSchema.safeParse(body);
    if (data) return data;

    const indexes = [...new Set(error.issues.map(({ path }) => Number(path[0])))];
    const message = describeIssues(error.issues.slice(0, ISSUES_DESCRIBED));
    throw new Refusal('invalid_rows', message, { indexes });
  }
}
