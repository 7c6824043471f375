import { AMERICAN, ENGINEER, itReads } from './sentences';

describe('slots', () => {
  itReads(`
    thermo mon 9-10 => slot Thermodynamics Mon 09:00-10:00
    Mathematics lecture on Tuesday from 11 to 12 in room 14 => slot Mathematics Tue 11:00-12:00 @14
    fm lab thurs 2-5 => slot Fluid Mechanics Thu 14:00-17:00 lab
    pls add eco tute fri 12-1 => slot Economics Fri 12:00-13:00 tutorial
    i've got bio on saturdays 8 to 9 => slot Biology Sat 08:00-09:00
    every wed 4-5pm francais => slot Français Wed 16:00-17:00
    10-11 tue TOM => slot Theory of Machines Tue 10:00-11:00
    ME-208 sun 9-11 prac => slot Solid Mechanics Sun 09:00-11:00 lab
    BIOLOGY FRI 3-4 ROOM G7 => slot Biology Fri 15:00-16:00 @G7
    Economics (HS200) - Monday - 9:00 AM - 10:00 AM - Room 101 => slot Economics Mon 09:00-10:00 @101
    Biology, Tue, 9:00, 10:00, G7 => slot Biology Tue 09:00-10:00 @G7
    bio wendesday 9-10 => slot Biology Wed 09:00-10:00
    bio mon9-10 => slot Biology Mon 09:00-10:00
    bio mon 9-10 with Prof. Iyer => slot Biology Mon 09:00-10:00
    schedule maths for thursday 10am-11am => slot Mathematics Thu 10:00-11:00
    can you add bio on friday 1-2 => slot Biology Fri 13:00-14:00
    my thermo class is on tuesdays at 3-4pm => slot Thermodynamics Tue 15:00-16:00
  `);
});

describe('several days and classes', () => {
  itReads(`
    maths tue & thu 9-10 => slot Mathematics Tue 09:00-10:00 | slot Mathematics Thu 09:00-10:00
    maths tue thu 9-10 => slot Mathematics Tue 09:00-10:00 | slot Mathematics Thu 09:00-10:00
    maths TTh 9-10 => slot Mathematics Tue 09:00-10:00 | slot Mathematics Thu 09:00-10:00
    maths T/R 9-10 => slot Mathematics Tue 09:00-10:00 | slot Mathematics Thu 09:00-10:00
    maths Mo We 9-10 => slot Mathematics Mon 09:00-10:00 | slot Mathematics Wed 09:00-10:00
    bio thu through fri 9-10 => slot Biology Thu 09:00-10:00 | slot Biology Fri 09:00-10:00
    bio tue-thu 9-10 => slot Biology Tue 09:00-10:00 | slot Biology Wed 09:00-10:00 | slot Biology Thu 09:00-10:00
    bio mon-wed-fri 9-10 => slot Biology Mon 09:00-10:00 | slot Biology Wed 09:00-10:00 | slot Biology Fri 09:00-10:00
    bio weekends 9-10 => slot Biology Sat 09:00-10:00 | slot Biology Sun 09:00-10:00
    bio mon 9-10 and thu 2-3 => slot Biology Mon 09:00-10:00 | slot Biology Thu 14:00-15:00
    bio 9-10 mon, thu 2-3 => slot Biology Mon 09:00-10:00 | slot Biology Thu 14:00-15:00
    bio lab mon 9-11 and 2-4 => slot Biology Mon 09:00-11:00 lab | slot Biology Mon 14:00-16:00 lab
    bio lec mon 9-10, lab tue 2-4 => slot Biology Mon 09:00-10:00 | slot Biology Tue 14:00-16:00 lab
    bio 9-10 and eco 10-11 on friday => slot Biology Fri 09:00-10:00 | slot Economics Fri 10:00-11:00
    fri 9-10 bio 10-11 eco => slot Biology Fri 09:00-10:00 | slot Economics Fri 10:00-11:00
    bio mon 9-10 G7; eco tue 1-2 G8 => slot Biology Mon 09:00-10:00 @G7 | slot Economics Tue 13:00-14:00 @G8
    mon bio 9-10 eco 10-11 tue maths 9-10 => slot Biology Mon 09:00-10:00 | slot Economics Mon 10:00-11:00 | slot Mathematics Tue 09:00-10:00
    bio in G7 mon 9-10 and thu 2-3 => slot Biology Mon 09:00-10:00 @G7 | slot Biology Thu 14:00-15:00 @G7
    mon: bio 9-10, Geology 10-11 => slot Biology Mon 09:00-10:00 | slot +Geology Mon 10:00-11:00
  `);
});

describe('times', () => {
  itReads(
    Object.entries({
      '8.30-9.20': '08:30-09:20',
      '8:30 — 9:20': '08:30-09:20',
      '0830-0920': '08:30-09:20',
      '830-920': '08:30-09:20',
      '08:30:00-09:20:00': '08:30-09:20',
      '8h30-10h': '08:30-10:00',
      '1400 hrs to 1530 hrs': '14:00-15:30',
      '02:00-03:00': '14:00-15:00',
      '06:00-07:00': '06:00-07:00',
      '11.30-1': '11:30-13:00',
      '11am-1': '11:00-13:00',
      '10-12pm': '10:00-12:00',
      '11-12am': '11:00-12:00',
      '12-2pm': '12:00-14:00',
      '10 till noon': '10:00-12:00',
      '12 noon to 1:30': '12:00-13:30',
      '5-7': '17:00-19:00',
      '6:30-8': '18:30-20:00',
      '6-7am': '06:00-07:00',
      '6am-7pm': '06:00-19:00',
      '8-10pm': '20:00-22:00',
      '9-5': '09:00-17:00',
      '3 p.m. to 4 p.m.': '15:00-16:00',
      '10a-11:15a': '10:00-11:15',
      'between 2 and 4': '14:00-16:00',
      'nine to ten': '09:00-10:00',
      '7-8 in the evening': '19:00-20:00',
      'at 3 for 90 mins': '15:00-16:30',
      '@ 9am 2hrs': '09:00-11:00',
      '2pm for an hour and a half': '14:00-15:30',
      '10:00 for 1h15': '10:00-11:15',
      'at 9 o’clock for two hours': '09:00-11:00',
      'half past 9 for half an hour': '09:30-10:00',
      '9am (50 minutes)': '09:00-09:50',
    })
      .map(([typed, read]) => `bio mon ${typed} => slot Biology Mon ${read}`)
      .join('\n'),
  );
  itReads(`
    bio mon 3pm-1pm => refuse endBeforeStart
    bio mon 5-3pm => refuse endBeforeStart
    bio mon 11-10 => refuse endBeforeStart
    bio mon 14:00-14:00 => refuse endBeforeStart
    bio mon 15:00-09:00 => refuse endBeforeStart
    bio mon 10pm-1am => refuse endBeforeStart
  `);
});

describe('rooms', () => {
  itReads(
    Object.entries({
      'rm. 7': '7',
      'room no. 12B': '12B',
      'room: 2-14': '2-14',
      'venue AB1-204': 'AB1-204',
      '@G7': 'G7',
      '(LH-3)': 'LH-3',
      'in 305': '305',
      'at 305': '305',
      '#305': '305',
      'in 2.14': '2.14',
      'room D': 'D',
      'room B 12': 'B 12',
      'LT 4': 'LT 4',
      'in Hall B': 'Hall B',
      'in the Main Auditorium': 'Main Auditorium',
      'in seminar hall 2': 'seminar hall 2',
      'lecture theatre 1': 'lecture theatre 1',
      'block C room 12': 'block C room 12',
      'in lab 3': 'lab 3',
      'Baker 120': 'Baker 120',
      online: 'online',
    })
      .map(([typed, read]) => `bio mon 9-10 ${typed} => slot Biology Mon 09:00-10:00 @${read}`)
      .join('\n'),
  );
});

describe('slots of new subjects', () => {
  itReads(`
    Heat Transfer tue 9-10 G7 => slot +Heat Transfer Tue 09:00-10:00 @G7
    Quantum Mechanics tue 9-10 => slot +Quantum Mechanics Tue 09:00-10:00
    applied thermodynamics tue 9-10 => slot +applied thermodynamics Tue 09:00-10:00
    geology lab fri 2-4 => slot +geology Fri 14:00-16:00 lab
    Theory of Computation mon 9-10 => slot +Theory of Computation Mon 09:00-10:00
    Set Theory mon 9-10 => slot +Set Theory Mon 09:00-10:00
    Probability and Statistics mon 9-10 => slot +Probability and Statistics Mon 09:00-10:00
    Programming in C mon 9-10 => slot +Programming in C Mon 09:00-10:00
    C++ mon 9-10 => slot +C++ Mon 09:00-10:00
    IT Workshop mon 9-10 => slot +IT Workshop Mon 09:00-10:00
    Machine Design ME301 mon 9-10 G7 => slot +Machine Design ME301 Mon 09:00-10:00 @G7
    German 2 thu 5-6pm => slot +German 2 Thu 17:00-18:00
    Internet of Things fri 10-11 => slot +Internet of Things Fri 10:00-11:00
  `);
  itReads('Macroeconomics mon 9-10 => slot +Macroeconomics Mon 09:00-10:00', AMERICAN);
});

describe('unfinished slots', () => {
  itReads(`
    thermo friday => editor slot Thermodynamics Fri
    thermo 2-3 => editor slot Thermodynamics 14:00-15:00
    bio lab on thu at 2 => editor slot Biology Thu 14:00 lab
    fri 9-10 room G7 => editor slot Fri 09:00-10:00 @G7
    add a slot => editor slot
    bio mon 9-10 alternate weeks => editor slot Biology Mon 09:00-10:00
    mechanics mon 9-10 => pick Fluid Mechanics or Solid Mechanics
  `);
});

describe('extra, moved and dropped classes', () => {
  itReads(`
    extra thermo sat 10-12 => extraClass Thermodynamics 03-13 10:00-12:00
    bio makeup lab 20 march 2-5 in G7 => extraClass Biology 03-20 14:00-17:00 lab @G7
    there's an additional eco lecture today at 4 for 1 hr => extraClass Economics 03-10 16:00-17:00
    maths tmrw 3-4 => extraClass Mathematics 03-11 15:00-16:00
    had an extra maths class on monday 4-5 => extraClass Mathematics 03-08 16:00-17:00
    extra maths class friday => editor slot Mathematics 03-12
    move tomorrow's bio to friday 2pm => moveClass Biology 03-11 to 03-12 14:00
    shift thermo from friday to monday => moveClass Thermodynamics 03-12 to 03-15
    today's eco is postponed to 16 mar 9-10 room G7 => moveClass Economics 03-10 to 03-16 09:00-10:00 @G7
    reschedule the 9am maths to 4 => moveClass Mathematics 03-10 09:00 to 03-10 16:00
    move maths tomorrow from 9 to 11 => moveClass Mathematics 03-11 09:00 to 03-11 11:00
    prepone tuesday's fm lab to monday => moveClass Fluid Mechanics 03-16 to 03-15 lab
    reschedule friday's bio for saturday 10am => moveClass Biology 03-12 to 03-13 10:00
    move bio from 15th to 17th => moveClass Biology 03-15 to 03-17
    move tomorrow's bio to friday 3pm-1pm => refuse endBeforeStart
    thermo cancelled tmr => dropClass Thermodynamics 03-11
    no bio on monday => dropClass Biology 03-15
    cancel friday's fm lab => dropClass Fluid Mechanics 03-12 lab
    eco is off next wed => dropClass Economics 03-17
    maths won't be held on 22 march => dropClass Mathematics 03-22
    we don't have bio tomorrow => dropClass Biology 03-11
    drop maths and eco on 18/3 => dropClass Mathematics 03-18 | dropClass Economics 03-18
    tomorrow's 2pm thermo has been called off => dropClass Thermodynamics 03-11 14:00
  `);
});

describe('holidays', () => {
  itReads(`
    friday is a holiday => holiday 03-12
    Holi holiday on 22nd march => holiday 03-22
    no college tmrw => holiday 03-11
    uni closed 26-29 mar => holiday 03-26 03-29
    easter break from march 26 till april 4 => holiday 03-26 04-04
    no lectures next week => holiday 03-15 03-21
    holidays mon to wed => holiday 03-15 03-17
    holiday on 14 and 19 april => holiday 04-14 | holiday 04-19
    3 days off from 24 march => holiday 03-24 03-26
    monday was a holiday => holiday 03-08
    all classes are cancelled on friday => holiday 03-12
    no class tomorrow due to strike => holiday 03-11
    holiday 2027-04-14 => holiday 04-14
    holiday 20 april to 15 april => refuse endBeforeStart
    holiday on 31 april => editor holiday
    add a holiday => editor holiday
  `);
});

describe.each([
  ['en-IN', '05-04'],
  ['en-GB', '05-04'],
  ['de-DE', '05-04'],
  ['ar-EG', '05-04'],
  ['en-US', '04-05'],
  ['zh-CN', '04-05'],
])('in %s', (locale, date) => itReads(`holiday 4/5 => holiday ${date}`, { ...ENGINEER, locale }));
