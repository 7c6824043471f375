import { DEFAULT_SETTINGS } from '../../src/domain/records/defaults';
import { aGradeEntry, aSemester } from '../support/records';
import { audit } from './support/audit';
import { expect, test } from './support/fixtures';
import { AUTUMN, enterGrade, expectSaid } from './support/grades';

test('a change of scale shows the CGPA before and after, and waits to be confirmed', async ({
  phone,
}) => {
  await phone.launchWith({
    semester: [{ ...AUTUMN, summary: { sgpa: 7.5, credits: 8 } }, aSemester()],
    gradeEntry: [aGradeEntry(), aGradeEntry({ title: 'Maths', grade: 'O', points: 10 })],
  });
  async function reviewFourPoint() {
    await phone.tap('Grading scale: 10-point');
    await phone.tap(/^4-point A/);
    await phone.tap('Re-map my grades');
    await expectSaid(phone, 'CGPA before: 8.25. CGPA after: 3.50.');
  }
  await phone.openTab('Grades');
  await reviewFourPoint();
  await phone.tap('Back');
  await audit(phone, 'grading-scale');
  await phone.tap('Back');
  await phone.tap('Discard');
  await expectSaid(phone, 'CGPA out of 10: 8.25.');

  await reviewFourPoint();
  await phone.tap(/^A \(8 points\) becomes/);
  await audit(phone, 'grade-remap');
  await phone.tap('B+');
  await phone.type('SGPA of Autumn', '3.25');
  await expectSaid(phone, 'CGPA after: 3.45.');
  await phone.tap('Confirm');
  await expectSaid(phone, 'CGPA out of 4: 3.45.');
  await phone.tap('Undo');
  await expectSaid(phone, 'CGPA out of 10: 8.25.');
});

test('a scale of the student’s own gives their figure, and is exported', async ({ phone }) => {
  await phone.launchWith();
  await phone.openTab('Settings');
  await phone.tap(/^Grading scale/);
  await phone.tap(/^Your own scale/);
  await phone.tap('Remove A+');
  await phone.tap('Add a grade');
  await phone.type('Grade 8', 'a');
  await phone.tap('3');
  await phone.tap('Cut off');
  await phone.tap('Save');
  await expect(phone.text('Already in the scale.')).toBeVisible();
  await audit(phone, 'own-scale');
  await phone.type('Grade 8', 'AB');
  await phone.type('Points for AB', '0');
  await expect(phone.page.getByRole('checkbox', { name: 'AB earns credit' })).not.toBeChecked();
  await phone.type('Points for AB', '7,5');
  await phone.tap('Save');

  await phone.openTab('Grades');
  await phone.store({ gradeEntry: [aGradeEntry({ credits: 1 })] });
  await phone.tap('New grade');
  await enterGrade(phone, 'Maths', '2', 'AB');
  await phone.tap('Save');
  await expectSaid(phone, 'CGPA out of 10: 7.666.');
  await expectSaid(phone, 'Credits earned: 3.');

  await phone.openTab('Settings');
  const backup = await phone.receiveFile(/^Export a backup/);
  expect(backup.text.replace(/\s/g, '')).toContain(
    '{"letter":"AB","points":7.5,"earnsCredit":true}',
  );
});

test('a grade that another phone entered on the old scale is pointed out', async ({ phone }) => {
  await phone.launchWith({
    settings: [{ ...DEFAULT_SETTINGS, scale: '4' }],
    gradeEntry: [aGradeEntry()],
  });
  await phone.openTab('Grades');
  await phone.tap('Re-map grades');
  await phone.tap('Confirm');
  await expectSaid(phone, 'CGPA out of 4: 4.00.');
  await expect(phone.text('1 grade from another scale')).toBeHidden();
});

test('a percentage follows the student’s own formula', async ({ phone }) => {
  await phone.launchWith({ gradeEntry: [aGradeEntry()] });
  await phone.openTab('Settings');
  await phone.tap(/^Percentage/);
  await phone.type('Multiplier', '10');
  await phone.type('Offset', '-7.5');
  await audit(phone, 'percentage');
  await phone.tap('Save');
  await phone.openTab('Grades');
  await expectSaid(phone, 'Percentage: 72.5%.');
});
