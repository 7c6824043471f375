import fc from 'fast-check';
import { MAX_TEXT_LENGTH, parseSentence } from '../../../src/domain/assistant/parse';
import { AMERICAN, anySentence, ENGINEER, gistsOf, itReads, itSavesNothingFor } from './sentences';

describe('reasons and chatter', () =>
  itReads(`
    missed bio because of the bus => mark missed Biology 03-10
    missed bio cause i was at the hospital => mark missed Biology 03-10
    train was late so i missed bio => mark missed Biology 03-10
    missed bio because i had duty leave => mark excused Biology 03-10
    sir cancelled bio today => mark cancelled Biology 03-10
    nah didnt miss bio => mark attended Biology 03-10
    bio meets fridays from 1 to 2 => slot Biology Fri 13:00-14:00
    from 2 to 4 on friday we have bio lab => slot Biology Fri 14:00-16:00 lab
    bio starts at 9 and ends at 10 on monday => slot Biology Mon 09:00-10:00
    change tomorrow's bio to 3pm => moveClass Biology 03-11 to 03-11 15:00
    no college for the next 3 days => holiday 03-11 03-13
    ended up with an A in maths => grade Mathematics A 4
    drop my bio target to 60 => target Biology 60
    would skipping bio tomorrow hurt me => ask skip Biology 03-11
    will it rain tomorrow => unknown
    bio moved to saturday 9am from tomorrow => moveClass Biology 03-11 to 03-13 09:00
    bio wed 15:00-16:30 (H2) => slot Biology Wed 15:00-16:30 @H2
    Thesis grade A 130 credits => refuse outOfRange
    how bad is my attendance => ask attendance
  `));

describe('words that qualify a day or a name', () =>
  itReads(`
    bio mon to wed except tue 9-10 => slot Biology Mon 09:00-10:00 | slot Biology Wed 09:00-10:00
    bio on sat not fri, 9-10 => slot Biology Sat 09:00-10:00
    missed bio on Mon 1/3 => mark missed Biology 03-01
    holiday 23 march (tue) => holiday 03-23
    missed bio on Tue 1/3 => editor mark missed Biology
    extra bio tonight 7-8 => extraClass Biology 03-10 19:00-20:00
    bio thursday nites 6-8 => editor slot Biology Thu 18:00-20:00
    5G Networks fri 1-3 => slot +5G Networks Fri 13:00-15:00
    attended neither bio nor eco => mark missed Biology 03-10 | mark missed Economics 03-10
    bio has had 30 classes and i missed 3 => openingCount Biology 27/30
    add a 3 credit subject called Ethics => subject Ethics 3
  `));

describe('a word before the verb that it does not know', () =>
  itSavesNothingFor(`
    Sam missed bio
    allegedly attended bio today
    missed bio because it was cancelled
  `));

it('gives some proposal, and no exception, for any text', () => {
  const text = fc.oneof(anySentence, fc.string({ unit: 'binary', maxLength: 200 }));
  fc.assert(
    fc.property(text, fc.constantFrom(ENGINEER, AMERICAN), (typed, context) => {
      expect(parseSentence(typed, context).length).toBeGreaterThan(0);
    }),
    { seed: 1, numRuns: 3000 },
  );
});

it.each([
  'a',
  'bio ',
  'mon, ',
  '9-',
  '\t',
  '"',
  '\n',
  'missed bio and ',
  'mon\t9-10\n',
  'because so ',
])('reads %j repeated up to the limit, and refuses more', (piece) => {
  const text = ''.padEnd(MAX_TEXT_LENGTH, piece);
  expect(gistsOf(text)).not.toContain('refuse tooLong');
  expect(gistsOf(`${text}.`)).toEqual(['refuse tooLong']);
});
