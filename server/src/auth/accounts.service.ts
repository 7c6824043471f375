import type {
  ChangePasswordRequest,
  Credentials,
  RecoverRequest,
  Registered,
  SignedIn,
} from '@leeway/protocol/auth';
import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import type { FindOptionsWhere } from 'typeorm';
import { Refusal } from '../common/refusal.js';
import { signedOut } from './bearer.js';
import { PasswordsService } from './passwords.service.js';
import { newRecoveryCode, recoveryDigest } from './secrets.js';
import type { Token } from './token.entity.js';
import { TokensService } from './tokens.service.js';
import { User } from './user.entity.js';

@Injectable()
export class AccountsService {
  constructor(
    private readonly database: EntityManager,
    private readonly passwords: PasswordsService,
    private readonly tokens: TokensService,
  ) {}

  async register({ email, password }: Credentials): Promise<Registered> {
    const { recoveryCode, ...hashes } = await this.newSecrets(password);

    return this.database.transaction(async (transaction) => {
      const insert = transaction.createQueryBuilder().insert().into(User);
      await insert
        .values({ email, ...hashes })
        .orIgnore()
        .execute();
      const user = await transaction.findOneBy(User, { email, ...hashes });
      if (!user) throw new Refusal('email_taken', 'This email already has an account.');
      return { ...(await this.tokens.issue(transaction, user.id)), recoveryCode };
    });
  }

  async login({ email, password }: Credentials): Promise<SignedIn> {
    const user = await this.database.findOneBy(User, { email });
    const matches = await this.passwords.check(email, password, user?.passwordHash);
    if (!user || !matches) throw wrongCredentials();

    return this.whilePasswordStands(user, (transaction) => this.tokens.issue(transaction, user.id));
  }

  /** A recovery code works once, and is replaced along with the password. */
  async recover(request: RecoverRequest): Promise<Registered> {
    const { email } = request;
    const { recoveryCode, ...hashes } = await this.newSecrets(request.newPassword);

    const signedIn = await this.database.transaction(async (transaction) => {
      const recoveryHash = recoveryDigest(request.recoveryCode);
      const user = await lockUser(transaction, { email, recoveryHash });
      if (!user) throw new Refusal('wrong_credentials', 'The email or recovery code is wrong.');
      await transaction.update(User, user.id, hashes);
      await this.tokens.revokeAll(transaction, user.id);
      return this.tokens.issue(transaction, user.id);
    });
    await this.passwords.forgetAttempts(email);
    return { ...signedIn, recoveryCode };
  }

  async changePassword(caller: Token, request: ChangePasswordRequest): Promise<void> {
    const user = await this.confirmPassword(caller, request.password);
    const passwordHash = await this.passwords.hash(request.newPassword);

    await this.whilePasswordStands(user, async (transaction) => {
      await transaction.update(User, user.id, { passwordHash });
      await this.tokens.revokeOthers(transaction, caller);
    });
  }

  /** The account's tokens, key and rows go with it, by their foreign keys. */
  async delete(caller: Token, password: string): Promise<void> {
    const user = await this.confirmPassword(caller, password);
    await this.whilePasswordStands(user, (transaction) => transaction.delete(User, user.id));
  }

  private async confirmPassword(caller: Token, password: string): Promise<User> {
    const user = await this.database.findOneBy(User, { id: caller.userId });
    if (!user) throw signedOut();
    const matches = await this.passwords.check(user.email, password, user.passwordHash);
    if (!matches) throw new Refusal('wrong_password', 'The password is wrong.');
    return user;
  }

  /** Checking a password is slow and holds no lock, so it may have been changed meanwhile. */
  private whilePasswordStands<T>(
    { id, passwordHash }: User,
    action: (transaction: EntityManager) => Promise<T>,
  ): Promise<T> {
    return this.database.transaction(async (transaction) => {
      if (!(await lockUser(transaction, { id, passwordHash }))) throw wrongCredentials();
      return action(transaction);
    });
  }

  private async newSecrets(password: string): Promise<Secrets> {
    const recoveryCode = newRecoveryCode();
    const passwordHash = await this.passwords.hash(password);
    return { recoveryCode, passwordHash, recoveryHash: recoveryDigest(recoveryCode) };
  }
}

interface Secrets extends Pick<User, 'passwordHash' | 'recoveryHash'> {
  recoveryCode: string;
}

function lockUser(transaction: EntityManager, where: FindOptionsWhere<User>): Promise<User | null> {
  return transaction.findOne(User, { where, lock: { mode: 'for_no_key_update' } });
}

function wrongCredentials(): Refusal {
  return new Refusal('wrong_credentials', 'The email or password is wrong.');
}
