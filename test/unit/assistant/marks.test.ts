import { AMERICAN, itReads, itSavesNothingFor } from './sentences';

const each = (sentences: string, expected: string) =>
  sentences
    .split(/\s*[;\n]\s*/)
    .filter(Boolean)
    .map((text) => `${text} => ${expected}`)
    .join('\n');

describe('statuses', () => {
  itReads(
    each(
      `
    attended bio; went to bio; present in bio; I was in bio today; made it to bio; bio attended
    mark bio as present; didn't bunk bio; wasn't absent for bio; atended bio; showed up for bio
    just attended the bio class; did not miss bio; got attendance in bio; bio: present`,
      'mark attended Biology 03-10',
    ),
  );
  itReads(
    each(
      `
    missed bio; skipped bio lol; bunked bio 😴; absent for bio; didnt go to bio; couldn't attend bio
    slept through bio; i wasn't in bio; did not make it to bio; misssed bio; ditched bio this morning
    mark me absent in bio; not present in bio; missed bio coz i was sick; BIO MISSED!!; overslept, missed bio`,
      'mark missed Biology 03-10',
    ),
  );
  itReads(
    each(
      `
    bio cancelled; bio got canceled today; no bio; bio was called off; bio didn't happen
    bio sir didn't come; we had no bio class; today's bio is cancelled; bio wasn't held; prof cancelled bio`,
      'mark cancelled Biology 03-10',
    ),
  );
  itReads(
    each(
      `
    excused from bio; OD for bio; medical leave for bio today; was on duty for bio; bio - sick leave
    missed bio, duty leave; on leave for bio`,
      'mark excused Biology 03-10',
    ),
  );
});

describe('dates, which look back', () => {
  itReads(
    Object.entries({
      yday: '03-09',
      yesturday: '03-09',
      'day before yesterday': '03-08',
      'three days ago': '03-07',
      'a week ago': '03-03',
      'on wed': '03-10',
      'last wed': '03-03',
      'on thursday': '03-04',
      'this monday': '03-08',
      'monday last week': '03-01',
      'on the 2nd': '03-02',
      'on 26th': '02-26',
      'on 2 March': '03-02',
      'Feb. 26': '02-26',
      'on the 1st of feb': '02-01',
      '16dec': '2026-12-16',
      'on Tue 2 Mar': '03-02',
      'March 2, 2027': '03-02',
      '2/3': '03-02',
      '02-03-2027': '03-02',
      '2.3.27': '03-02',
      '2027-03-02': '03-02',
    })
      .map(([typed, date]) => `missed bio ${typed} => mark missed Biology ${date}`)
      .join('\n'),
  );
  itReads(
    each(
      `
    attended bio tomorrow; missed bio next monday; missed bio on 20 march; bunked everything tmrw
    will skip bio on friday; duty leave for bio day after tomorrow; missed bio this friday`,
      'refuse futureDate',
    ),
  );
});

describe('one class of several', () => {
  itReads(`
    missed fm lab => mark missed Fluid Mechanics 03-10 lab
    attended the 11:15 maths => mark attended Mathematics 03-10 11:15
    missed maths at 2 yesterday => mark missed Mathematics 03-09 14:00
    missed maths and fm lab => mark missed Mathematics 03-10 | mark missed Fluid Mechanics 03-10 lab
    missed fm lab and maths => mark missed Fluid Mechanics 03-10 lab | mark missed Mathematics 03-10
    attended bio lecture but missed the lab => mark attended Biology 03-10 | mark missed Biology 03-10 lab
  `);
});

describe('several marks', () => {
  itReads(`
    missed bio n eco => mark missed Biology 03-10 | mark missed Economics 03-10
    went to bio, eco yesterday => mark attended Biology 03-09 | mark attended Economics 03-09
    missed bio on mon and tue => mark missed Biology 03-08 | mark missed Biology 03-09
    missed bio 1st and 2nd feb => mark missed Biology 02-01 | mark missed Biology 02-02
    missed bio mon, eco tue => mark missed Biology 03-08 | mark missed Economics 03-09
    attended bio skipped eco => mark attended Biology 03-10 | mark missed Economics 03-10
    bio present, eco absent => mark attended Biology 03-10 | mark missed Economics 03-10
    attended bio but not eco => mark attended Biology 03-10 | mark missed Economics 03-10
    attended bio, eco was cancelled => mark attended Biology 03-10 | mark cancelled Economics 03-10
    didn't attend bio or eco => mark missed Biology 03-10 | mark missed Economics 03-10
    on monday i went to bio and bunked eco => mark attended Biology 03-08 | mark missed Economics 03-08
    went to bio but skipped eco yesterday => mark attended Biology 03-09 | mark missed Economics 03-09
    missed bio yesterday. attended eco => mark missed Biology 03-09 | mark attended Economics 03-10
    missed bio yesterday but attended today => mark missed Biology 03-09 | mark attended Biology 03-10
    missed bio, eco is cancelled tomorrow => mark missed Biology 03-10 | dropClass Economics 03-11
    missed bio and history => mark missed Biology 03-10 | editor mark missed 03-10
    missed bio and mech => mark missed Biology 03-10 | pick Fluid Mechanics or Solid Mechanics
    missed bio today and got A in eco => mark missed Biology 03-10 | grade Economics A 2
  `);
});

describe('whole days', () => {
  itReads(`
    went to all my classes => markDay attended 03-10
    present all day on monday => markDay attended 03-08
    didn't miss anything yesterday => markDay attended 03-09
    bunked college yday => markDay missed 03-09
    attended no classes today => markDay missed 03-10
    took monday off => markDay missed 03-08
    all lectures were cancelled on friday => markDay cancelled 03-05
    medical leave mon-tue => markDay excused 03-08 | markDay excused 03-09
    attended everything but bio => markDay attended 03-10 except Biology
    skipped all except bio and eco on 2 mar => markDay missed 03-02 except Biology, Economics
    attended all but missed bio => markDay attended 03-10 except Biology | mark missed Biology 03-10
    attended all apart from mechanics => pick Fluid Mechanics or Solid Mechanics
    absent on monday => editor mark missed 03-08
    skipped geography yesterday => editor mark missed 03-09
  `);
});

describe('subjects', () => {
  itReads(
    Object.entries({
      'calc 2': 'Calculus II',
      'calculus I': 'Calculus I',
      math152: 'Calculus II',
      psych: 'Intro to Psychology',
      'introduction to psychology': 'Intro to Psychology',
      pyschology: 'Intro to Psychology',
      micro: 'Microeconomics',
      microecon: 'Microeconomics',
      physics: 'Physics',
      phyiscs: 'Physics',
      'phy lab': 'Physics Lab',
      IT: 'Information Technology',
      'I.T.': 'Information Technology',
      'info tech': 'Information Technology',
      's&s': 'Signals & Systems',
      'signals and systems': 'Signals & Systems',
      C: 'C Programming',
      statistics: 'Stats',
      ART: 'Art',
      हिन्दी: 'हिन्दी',
      高等数学: '高等数学',
      الفيزياء: 'الفيزياء',
    })
      .map(([typed, name]) => `missed ${typed} => mark missed ${name} 03-10`)
      .join('\n'),
    AMERICAN,
  );
  itReads(
    `
    missed calc => pick Calculus I or Calculus II
    missed calculus 2 days ago => pick Calculus I or Calculus II
    missed phys => pick Physics or Physics Lab
    missed it => editor mark missed 03-10
    missed macroeconomics => editor mark missed 03-10
    missed physiology => editor mark missed 03-10
    missed art 3/2 => mark missed Art 03-02
  `,
    AMERICAN,
  );
});

describe('what it must not take at face value', () => {
  itSavesNothingFor(`
    almost missed bio
    might skip bio
    i want to skip bio
    should have attended bio
    my friend missed bio
    ravi missed bio
    never missed bio
    bio wasn't cancelled
    don't mark bio as missed
    did i miss bio yesterday
    was bio cancelled
    is friday a holiday
    bio cancelled?
    missed the bio exam
    missed half of bio
    missed 3 bio classes
    missed bio to study eco
    attended bio instead of eco
    missed all morning classes
    missed all labs today
    missed everything except fm lab
    missed bio on 30 feb
    missed bio on friday 2 march
    missed bio in february
    missed quantum mechanics
    i miss bio
    going to bio
    have to attend bio
    undo missed bio
    delete bio
    remove bio on monday
    drop bio
    bio is not on monday 9-10
    bio and eco mon 9-10
    bio mon 9-10 until 20 april
    bio sharma mon 9-10
    bio exam friday 9-12
    bio mon 25:00-26:00
    dentist tuesday 3-4
    lunch with sam friday 1-2
    football tomorrow 4-5
    no holiday on friday
    holiday cancelled tomorrow
    book a holiday for friday
    need an A in bio
    hope i get an A in maths
    maths is a pain
    got 18/20 in maths
    target cgpa 9
    swap bio and eco
    i have a maths test
    what a day
    👍
  `);
});
