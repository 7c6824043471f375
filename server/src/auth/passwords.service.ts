import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { hash, verify } from '@node-rs/argon2';
import { Raw, Repository } from 'typeorm';
import { Refusal } from '../common/refusal.js';
import { PasswordAttempts } from './password-attempts.entity.js';
import { digest, newToken } from './secrets.js';

/** OWASP's minimum for Argon2id, which is the library's default algorithm. */
const ARGON2_COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

export const MAX_ATTEMPTS = 10;

const COUNT_ATTEMPT = `
  INSERT INTO password_attempts AS attempts (email_hash, count, resets_at)
  VALUES ($1, 1, now() + interval '15 minutes')
  ON CONFLICT (email_hash) DO UPDATE SET count = attempts.count + 1
  RETURNING count, ceil(extract(epoch FROM resets_at - now()))::integer AS "secondsLeft"`;

@Injectable()
export class PasswordsService {
  private readonly decoyHash = this.hash(newToken());

  constructor(
    @InjectRepository(PasswordAttempts) private readonly attempts: Repository<PasswordAttempts>,
  ) {}

  hash(password: string): Promise<string> {
    return hash(password, ARGON2_COST);
  }

  /** Takes as long for an email with no account, and refuses after too many wrong guesses. */
  async check(email: string, password: string, passwordHash: string | undefined): Promise<boolean> {
    // Counted before the check, so that guesses sent side by side cannot pass the limit.
    await this.countAttempt(email);
    const matches = await verify(passwordHash ?? (await this.decoyHash), password);
    if (matches) await this.forgetAttempts(email);
    return matches;
  }

  async forgetAttempts(email: string): Promise<void> {
    await this.attempts.delete({ emailHash: digest(email) });
  }

  private async countAttempt(email: string): Promise<void> {
    await this.attempts.delete({ resetsAt: Raw((resetsAt) => `${resetsAt} <= now()`) });
    const [{ count, secondsLeft }] = await this.attempts.query<
      [{ count: number; secondsLeft: number }]
    >(COUNT_ATTEMPT, [digest(email)]);

    if (count > MAX_ATTEMPTS) {
      throw new Refusal('too_many_requests', 'Too many wrong passwords. Try again later.', {
        retryAfterSeconds: secondsLeft,
      });
    }
  }
}
