import { aGradeEntry, aSemester, aSubject } from '../support/records';
import { audit } from './support/audit';
import { expect, test } from './support/fixtures';
import { AUTUMN, enterGrade, expectSaid } from './support/grades';

const semester = [AUTUMN, aSemester()];

test('acceptance 7: two semesters give SGPAs of 8.86 and 6.00 and a CGPA of 8.00', async ({
  phone,
}) => {
  await phone.launchWith();
  await phone.openTab('Grades');
  await expect(phone.text('Add your first course grade')).toBeVisible();
  await audit(phone, 'grades-empty');

  await phone.tap('Add grade');
  await enterGrade(phone, 'Maths', '4', 'A');
  await phone.tap('Save and add another');
  await expect(phone.text('Maths added')).toBeVisible();
  await enterGrade(phone, 'Physics', '3', 'O');
  await phone.tap('Save and add another');
  await expect(phone.text('Physics added')).toBeVisible();
  await phone.tap('New semester: Sem 2');
  await enterGrade(phone, 'Chemistry', '3', 'B');
  await phone.tap('Save');
  await expectSaid(phone, 'Sem 1. SGPA: 8.86.');
  await expectSaid(phone, 'Sem 2. SGPA: 6.00.');
  await expectSaid(phone, 'CGPA out of 10: 8.00.');

  await phone.restart();
  await phone.openTab('Grades');
  for (const figure of ['8.86', '6.00', '8.00']) await expect(phone.text(figure)).toBeVisible();
  await expectSaid(phone, 'Sem 1: SGPA 8.86, CGPA 8.86. Sem 2: SGPA 6.00, CGPA 8.00.');
  await audit(phone, 'grades');
});

test('a row refuses 0 credits, can sit outside the GPA, and is edited and deleted', async ({
  phone,
}) => {
  await phone.launchWith({ gradeEntry: [aGradeEntry()] });
  await phone.openTab('Grades');
  await phone.tap(/^Sem 1\./);
  await phone.tap('Add grade');
  await enterGrade(phone, 'Yoga', '0', 'Pass');
  await phone.tap('Save');
  await expect(phone.text('Credits must be a number above 0, up to 120.')).toBeVisible();
  await audit(phone, 'grade-editor');
  await phone.type('Credits', '2,0');
  await phone.tap('Save');
  await expectSaid(phone, 'SGPA: 8.00. Credits earned: 6. Credits counted: 4.');

  await phone.tap(/^Yoga\./);
  await phone.tap('Withdrawn');
  await phone.tap('Save');
  await expectSaid(phone, 'Yoga. Grade: Withdrawn. 2 credits. Outside the GPA.');
  await expectSaid(phone, 'SGPA: 8.00. Credits earned: 4.');
  await audit(phone, 'semester-grades');

  await phone.tap(/^Physics\./);
  await phone.tap('Delete grade');
  await expectSaid(phone, 'SGPA: none yet. Credits earned: 0.');
  await phone.tap('Undo');
  await expectSaid(phone, 'SGPA: 8.00. Credits earned: 4.');
});

test('a retake is suggested by its title, and the first asks which attempt counts', async ({
  phone,
}) => {
  const failed = { title: 'Maths', grade: 'F', points: 0, earnsCredit: false };
  const gradeEntry = [failed, {}].map((row) => aGradeEntry({ ...row, semesterId: AUTUMN.id }));
  await phone.launchWith({ semester, gradeEntry });
  await phone.openTab('Grades');
  await phone.tap('New grade');
  await enterGrade(phone, 'maths', '4', 'B+');
  await phone.tap(/^Is this a retake\? Maths: F in Autumn/);
  await phone.tap('Save');
  await phone.tap(/^The latest attempt/);
  await phone.tap(/^No, it stays/);
  await expectSaid(phone, 'CGPA out of 10: 7.50.');
  await expectSaid(phone, 'Autumn. SGPA: 4.00.');

  await phone.openTab('Settings');
  await phone.tap(/^Retakes/);
  await phone.tap(/^Every attempt/);
  await phone.openTab('Grades');
  await expectSaid(phone, 'CGPA out of 10: 5.00.');
});

test('an old semester entered as SGPA and credits is enough to plan from', async ({ phone }) => {
  await phone.launchWith({ semester });
  await phone.openTab('Grades');
  await phone.tap(/^Autumn\./);
  await phone.tap(/^Enter SGPA and credits alone/);
  await phone.type('SGPA', '7,5');
  await phone.type('Credits', '60');
  await audit(phone, 'semester-summary');
  await phone.tap('Save');
  await expectSaid(phone, 'SGPA: 7.50. Credits earned: 60.');
  await phone.tap('Back');

  await phone.tap('Plan CGPA');
  await phone.type('CGPA you want', '8');
  await phone.type('Credits to come', '20');
  await expectSaid(phone, 'You need an SGPA of 9.50 over the next 20 credits.');
  await audit(phone, 'grade-goal');
  await phone.type('CGPA you want', '8.5');
  await expect(phone.text('Out of reach')).toBeVisible();
});

test('the subjects’ grades are tried without saving, then filled in', async ({ phone }) => {
  const course = (name: string) => phone.page.getByRole('group', { name, exact: true });
  const grade = (title: string, name: string) =>
    course(title).getByRole('radio', { name, exact: true }).click();
  await phone.launchWith({
    semester,
    gradeEntry: [aGradeEntry({ semesterId: AUTUMN.id })],
    subject: [
      aSubject({ name: 'Maths' }),
      aSubject({ name: 'Drawing', credits: null }),
      aSubject({ name: 'Ethics', credits: null }),
    ],
  });
  await phone.openTab('Grades');
  await phone.tap('Try grades');
  await grade('Maths', 'O');
  await grade('Drawing', 'B');
  await expect(course('Drawing').getByRole('alert')).toBeVisible();
  await expectSaid(phone, 'SGPA: 10.00. New CGPA: 9.00. CGPA now: 8.00.');
  await audit(phone, 'grade-trial');
  await phone.tap('Back');
  await expectSaid(phone, 'CGPA out of 10: 8.00.');

  await phone.tap(/^Sem 1\./);
  await phone.tap(/^Fill from subjects/);
  await grade('Maths', 'O');
  await grade('Drawing', 'C');
  await phone.tap('Save');
  await expect(course('Drawing').getByRole('alert')).toBeVisible();
  await course('Drawing').getByRole('textbox').fill('1');
  await audit(phone, 'subject-grades');
  await phone.tap('Save');
  await expectSaid(phone, 'SGPA: 9.00. Credits earned: 5.');
  await expect(phone.text('1 subject without a grade')).toBeVisible();
});
