import { AMERICAN, ENGINEER, itReads } from './sentences';

describe('grades', () => {
  itReads(`
    got an O in thermo => grade Thermodynamics O 4
    got a in maths => grade Mathematics A 4
    i got a b+ for eco => grade Economics B+ 2
    scored A plus in fm => grade Fluid Mechanics A+ 3
    maths: B => grade Mathematics B 4
    my thermo grade is C => grade Thermodynamics C 4
    ME206 - A => grade Fluid Mechanics A 3
    maths A, eco B+ => grade Mathematics A 4 | grade Economics B+ 2
    got A in maths and O in eco last sem => grade Mathematics A 4 Semester 3 | grade Economics O 2 Semester 3
    got B in bio 3 cr => grade Biology B 3
    Engineering Drawing 2,5 credits grade A 3rd sem => grade Engineering Drawing A 2.5 Semester 3
    sem III Material Science B+ 3 credits => grade Material Science B+ 3 Semester 3
    Thermodynamics Lab 1 credit O => grade Thermodynamics Lab O 1
    Programming in C 3 credits grade A => grade Programming in C A 3
    got B in bio => editor grade Biology B
    got A in Sanskrit => editor grade Sanskrit A
    got A- in maths => editor grade Mathematics 4
    got 87 in maths => editor grade Mathematics 4
    got A in maths sem 7 => editor grade Mathematics A 4
    got P in mechanics => pick Fluid Mechanics or Solid Mechanics
    maths grade A 0 credits => refuse outOfRange
    maths grade A -3 credits => refuse outOfRange
  `);
  itReads(
    `
    got an A- in calc 2 => grade Calculus II A- 4
    art b minus => grade Art B- 2
    got a C in C Programming => grade C Programming C 3
    stats D fall 2026 => grade Stats D 3 Fall 2026
    got a pass in art => grade Art Pass 2
    got A+ in art => editor grade Art 2
  `,
    AMERICAN,
  );
});

describe.each([
  [['AA', 'AB', 'BB', 'BC', 'CC', 'CD', 'DD', 'FF']],
  [['S', 'A', 'B', 'E', 'U', 'W', 'I', 'Ex']],
  [['HD', 'D', 'CR', 'P', 'N']],
  [['7', '6', '5', '4']],
  [['1.0', '1.3', '2.7']],
  [['A1', 'B2', 'H2A', 'A*']],
  [['Distinction', 'Merit', 'Très bien', 'First']],
])('the custom scale %j', (grades) => {
  const rows = grades.flatMap((letter) =>
    [`got ${letter} in maths`, `maths grade ${letter}`].map(
      (text) => `${text} => grade Mathematics ${letter} 4`,
    ),
  );
  itReads(rows.join('\n'), { ...ENGINEER, grades });
});

describe('subjects', () => {
  itReads(`
    new subject Heat Transfer => subject Heat Transfer
    add course Machine Design ME301 4 credits => subject Machine Design ME301 4
    create a new module called Law and Order, 1.5 credits => subject Law and Order 1.5
    new subject: Operations Research (ME305), 3 cr => subject Operations Research ME305 3
    add subject Fluid Mechanics Lab code ME291 => subject Fluid Mechanics Lab ME291
    add Robotics as a subject => subject Robotics
    add Robotics RB 401 3 credits => subject Robotics RB 401 3
    new subject General Studies => subject General Studies
    new subject C++ => subject C++
    add subjects History, Music and Yoga => subject History | subject Music | subject Yoga
    new subject Robotics 11 credits => refuse outOfRange
    new subject => editor subject
  `);
});

describe('targets', () => {
  itReads(`
    target 85 => target 85
    set my attendance goal to 70 percent => target 70
    change target from 75 to 80 => target 80
    i need 90% attendance => target 90
    minimum attendance is 65% => target 65
    thermo target 60% => target Thermodynamics 60
    set the target for fm to 100 => target Fluid Mechanics 100
    bio target 80, eco 70 => target Biology 80 | target Economics 70
    target 0 => refuse outOfRange
    bio target 101% => refuse outOfRange
    target 72.5 => refuse outOfRange
    change bio target => editor target Biology
  `);
});

describe('opening counts', () => {
  itReads(`
    thermo 21/26 => openingCount Thermodynamics 21/26
    bio 9/10 so far => openingCount Biology 9/10
    i've attended 14 out of 20 maths classes => openingCount Mathematics 14/20
    attended 14 maths classes out of 20 => openingCount Mathematics 14/20
    my eco attendance is 5 of 8 => openingCount Economics 5/8
    missed 3 of 20 in maths till now => openingCount Mathematics 17/20
    fm: 30 held, 24 attended => openingCount Fluid Mechanics 24/30
    bio attended 12 missed 3 => openingCount Biology 12/15
    bio 9/10, eco 4/8 => openingCount Biology 9/10 | openingCount Economics 4/8
    attended 12 of 10 in bio => refuse outOfRange
    attended 12 of 15 so far => editor openingCount
  `);
});

describe('questions', () => {
  itReads(`
    can i bunk thermo tmrw => ask skip Thermodynamics 03-11
    is it ok to miss bio on monday? => ask skip Biology 03-15
    can i skip eco => ask skip Economics 03-10
    can I take friday off => ask skip 03-12
    do i have to go to college tomorrow => ask skip 03-11
    what if i skip fm lab tomorrow => ask skip Fluid Mechanics 03-11 lab
    if i skip bio tomorrow, what happens? => ask skip Biology 03-11
    can i skip 22-24 march => ask skip 03-22 03-24
    can i skip mech => pick Fluid Mechanics or Solid Mechanics
    attendance => ask attendance
    how's my attendance looking => ask attendance
    which subjects am i short in => ask attendance
    thermo attendance? => ask attendance Thermodynamics
    how many more bio classes can i bunk => ask attendance Biology
    how many classes do i need to attend in eco => ask attendance Economics
    am i safe in maths => ask attendance Mathematics
    what's next => ask nextClass
    next class? => ask nextClass
    where do i need to be now => ask nextClass
    when is the next fm lab => ask nextClass Fluid Mechanics lab
    what's on today => ask day 03-10
    tomorrow's timetable => ask day 03-11
    any classes on sat? => ask day 03-13
    what did i have on monday => ask day 03-08
    how many classes do i have tomorrow => ask day 03-11
    cgpa => ask cgpa
    show me my gpa => ask cgpa
    what was my sgpa in sem 3 => ask cgpa Semester 3
    missed bio. can i skip eco tomorrow? => mark missed Biology 03-10 | ask skip Economics 03-11
    what's the weather tomorrow => unknown
    who are you => unknown
    good morning => unknown
  `);
});
