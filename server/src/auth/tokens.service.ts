import type { SignedIn } from '@leeway/protocol/auth';
import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { LessThanOrEqual, Not, Repository } from 'typeorm';
import type { EntityManager } from 'typeorm';
import { digest, newToken } from './secrets.js';
import { Token } from './token.entity.js';

const LIFETIME_MS = 180 * 24 * 60 * 60 * 1000;

const FIND_LIVE = `
  SELECT hash, user_id AS "userId", expires_at AS "expiresAt"
  FROM tokens
  WHERE hash = $1 AND expires_at > now()`;

@Injectable()
export class TokensService {
  constructor(@InjectRepository(Token) private readonly tokens: Repository<Token>) {}

  async issue(transaction: EntityManager, userId: string): Promise<SignedIn> {
    const token = newToken();
    const expiresAt = new Date(Date.now() + LIFETIME_MS);
    await transaction.delete(Token, { userId, expiresAt: LessThanOrEqual(new Date()) });
    await transaction.insert(Token, { hash: digest(token), userId, expiresAt });
    return { token, userId };
  }

  /** In SQL, since every push waits for it and the query builder takes longer than the query. */
  async findLive(hash: Buffer): Promise<Token | undefined> {
    return (await this.tokens.query<Token[]>(FIND_LIVE, [hash]))[0];
  }

  async revoke({ hash }: Token): Promise<void> {
    await this.tokens.delete({ hash });
  }

  async revokeOthers(transaction: EntityManager, { userId, hash }: Token): Promise<void> {
    await transaction.delete(Token, { userId, hash: Not(hash) });
  }

  async revokeAll(transaction: EntityManager, userId: string): Promise<void> {
    await transaction.delete(Token, { userId });
  }
}
