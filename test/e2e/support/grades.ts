import { expect } from '@playwright/test';
import { aSemester } from '../../support/records';
import type { Phone } from './phone';

/** The semester before the usual one. */
export const AUTUMN = aSemester({
  id: '00000000-0000-4000-8000-000000000002',
  name: 'Autumn',
  startDate: '2026-08-03',
  endDate: '2026-12-11',
  isCurrent: false,
});

/** Waits for a card, row or chart that reads this out to a screen reader. */
export function expectSaid({ page }: Phone, words: string) {
  return expect(page.getByLabel(words).filter({ visible: true })).toBeVisible();
}

export async function enterGrade(phone: Phone, title: string, credits: string, grade: string) {
  await phone.type('Course', title);
  await phone.type('Credits', credits);
  await phone.tap(grade);
}
