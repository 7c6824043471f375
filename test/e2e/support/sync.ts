import { randomUUID } from 'node:crypto';
import { aGradeEntry, aSession, aSlot, aSubject } from '../../support/records';
import type { Phone } from './phone';

export const physics = aSubject({ name: 'Quantum Physics' });

/** 9 of 10 attended, and a CGPA of 8.86. */
export const RECORDS = {
  subject: [physics],
  slot: [aSlot({ subjectId: physics.id, room: 'Hall B-12' })],
  session: Array.from({ length: 10 }, (_, day) =>
    aSession({
      subjectId: physics.id,
      date: `2027-02-1${day}`,
      status: day === 0 ? 'missed' : 'attended',
    }),
  ),
  gradeEntry: [
    aGradeEntry({ title: 'Linear Algebra' }),
    aGradeEntry({ title: 'Organic Chemistry', credits: 3, grade: 'O', points: 10 }),
  ],
};
export const MARCH = '2027-03-01T10:30';

export const newAccount = () => ({
  email: `${randomUUID().slice(0, 8)}@example.edu`,
  password: 'account password',
  passphrase: 'four random common words',
});

export async function signIn(phone: Phone, { email, password }) {
  await phone.type('Email', email);
  await phone.type('Password', password);
  await phone.tap('Sign in');
}

export async function startRestore(phone: Phone) {
  await phone.launch(MARCH);
  await phone.tap(/^Restore/);
  await phone.tap(/^From cloud sync/);
}

export async function unlock(phone: Phone, passphrase: string) {
  await phone.type('Passphrase', passphrase);
  await phone.tap('Unlock');
}

export async function typeNewPassphrase(phone: Phone, passphrase: string, again = passphrase) {
  await phone.type('New passphrase', passphrase);
  await phone.type('Passphrase again', again);
}

/** Turns sync on without the screens, for tests of what comes after. */
export function connect({ page }: Phone, account, as: 'first phone' | 'further phone') {
  return page.evaluate(
    async ({ passphrase, isFirst, ...credentials }) => {
      const { sync } = globalThis.leeway;
      const { signal } = new AbortController();
      const request = { passphrase, choice: 'merge', signal, onProgress() {} };
      await (isFirst ? sync.register : sync.signIn)(credentials);
      await (isFirst ? sync.setPassphrase : sync.enterPassphrase)(request);
      sync.dismissRecoveryCode();
      await sync.syncNow();
    },
    { ...account, isFirst: as === 'first phone' },
  );
}
