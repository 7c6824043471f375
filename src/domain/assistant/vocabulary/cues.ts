const CAMPUS = 'college|clg|uni|university|school|campus';
const CLASS = 'class|classes|lecture|lectures|lesson|lessons|period|periods|session';
const TEACHER = 'prof|professor|teacher|sir|maam|mam|madam|lecturer|faculty|instructor|tutor';

/**
 * Every fixed phrase that the assistant knows, by what it signals. A row is a pattern (see
 * text/patterns.ts) in lower case, without apostrophes. The longest match wins.
 */
export const CUE_PHRASES = {
  attended: [
    'attended|attend|attending|atended|attnd|attd|present|went|go',
    'made|make it',
    'showed|show|turned|turn|rocked|rock up',
    'joined|caught',
    'sat through',
    'sat in on',
    'i sat in',
    'got attendance',
    'was|were in|at|there',
  ],
  missed: [
    'missed|miss|missing|mised|misd|missd|absent|abs|absence|absences',
    'skipped|skip|skipping|skips|skiped|bunked|bunk|bunking|bunks|bunkd|ditched|ditch|skived|skive|cut|wagged|wag',
    'slept|sleep through|thru',
    'blew|bunked|skived off',
    'bailed|flaked on',
    'didnt end up going',
    'dont go',
    'mass bunk|bunked',
    'slept|sleep in',
    'stay|stayed at? home',
    'didnt|couldnt make it?',
    'did|could not make it?',
    'wasnt|werent in|at|there',
    'was|were not in|at|there',
    'no -? show',
  ],
  cancelled: [
    'cancelled|canceled|cancld|canc|cancel|cxl|suspended|scrapped|canned|axed',
    'called off',
    `${TEACHER} has? cancelled|canceled|called off?`,
    'not|wasnt|isnt held|happening|conducted|taken',
    'didnt happen|have',
    'wont happen|run|meet',
    'isnt on',
    'wont|not be held|happening|running',
    'didnt|wont|not|isnt take|taking place',
    'not|isnt|wasnt running|meeting',
    'did not happen|have',
    `${TEACHER} was|is? absent|away`,
    `${TEACHER} was|is? on leave`,
    `${TEACHER} didnt|never come|came|show|showed|turn|take up?`,
    `${TEACHER} did not come|show|turn|take up?`,
  ],
  excused: [
    'excused|excuse|exempted|exempt|od|dl',
    'duty|medical|sick|approved|official|sports|med -? leave',
    'on -? duty leave?',
    'on medical leave?',
    'excused absence',
    'on|took|take leave',
    'medical certificate|exemption',
  ],
  not: [
    'not|didnt|dint|didn|couldnt|wasnt|werent',
    'never !miss|skip|bunk|missed|skipped|bunked|attend|attended|go',
    'did|could not',
    'unable|failed|forgot to',
    'wasnt able to',
  ],
  no: ['no', 'dont|wont have', 'there wont be any?', 'there isnt|arent any?'],
  nothing: ['nothing|none'],
  all: [
    'all|everything|evrything|both|anything|any',
    'whole|full|entire|all day',
    'whole of',
    `a single ${CLASS}|one`,
    'the day',
    `every single? ${CLASS}|subject|thing`,
  ],
  except: ['except|excluding|besides|bar|xcept|exept', 'apart|aside from', 'other than'],
  classes: ['classes|lectures|lessons|periods|lecs'],
  class: ['class|cls|clas|lesson|period|session|sessions|slot|slots'],
  campus: [CAMPUS],
  lecture: ['lecture|lec|lect|theory'],
  lab: ['lab|labs|laboratory|practical|practicals|prac|pracs|pract'],
  tutorial: ['tutorial|tutorials|tut|tuts|tute|tutes|recitation|seminar'],

  extra: [
    'extra|additional|makeup|special|remedial|compensatory|replacement|xtra',
    'make|catch -? up',
    'one -? off',
  ],
  move: [
    'move|moved|moves|moving|shift|shifted|reschedule|rescheduled|resched',
    'postpone|postponed|prepone|preponed',
    'push|pushed back?',
    'bring|brought forward',
    `${TEACHER} has? moved|shifted|rescheduled|postponed|preponed`,
  ],
  drop: ['drop|dropped|remove|removed|delete'],
  holiday: [
    'holiday|holidays|hols|vacation|vacations|break|recess|closed|shut',
    'public|bank|national holiday',
    'reading week',
    'study leave|break|week',
    'long weekend',
  ],
  off: ['off', 'day|days off'],
  take: ['take|taking|took'],
  got: [
    'got|scored|score|received|secured|earned|obtained|achieved|pulled|managed',
    'ended up with|getting',
    'finished with',
  ],
  gradeWord: [
    'grade|grades|graded|result|results',
    'final grade|result',
    'result|results came out?',
  ],
  newSubject: [
    'new|add|create|another a|the? new? subject|course|module|paper|unit|sub|subj|elective called|named?',
    'enrolled|registered in|for',
    'signed up for',
    'as a? new? subject|course|module',
  ],
  newSubjects: ['new|add|create new? subjects|courses|modules|papers'],
  subjectWord: ['subject|subjects|course|courses|module|modules'],
  add: ['add|create|new'],
  target: ['target|targets|tgt|goal|threshold|minimum|min|aim|aiming|requirement|required|cutoff'],
  need: ['need|needs|want|wanna|require|requires|keep|maintain|must'],
  set: ['set|change|make|update|raise|lower|increase|reduce|decrease|bump', 'should be'],
  atLeast: ['at least', 'atleast|above|reach|hit'],
  overall: ['overall|default|global|total|current|currently|cumulative|general'],
  soFar: [
    'so far',
    'sofar|already',
    'till|until|upto|to now|date',
    'up to now',
    'as of now',
    'opening|starting count|balance',
  ],
  withToday: ['including|incl|counting today'],

  ask: [
    'what|whats|wat|wats|wht|which|how|hows|show|list|check|calculate|view',
    'tell|give me',
    'what happens',
    'do|did|have|am i|we',
    'have i|we got',
    'is|are there',
    'are we',
  ],
  askWhere: ['where|wheres|when|whens', 'what|which room|time', 'how long until|till|before'],
  askHowMany: ['how many|much more?'],
  askMayI: [
    'can|could|may|should|shall|must|cn i|we',
    'ok|okay|safe|fine|alright|good|cool|afford|possible to',
    'ok|okay|safe|fine|alright if i',
    'what happens? if i',
    'if i',
    'reckon|think i can|could',
    'do i really? have|need to',
  ],
  questionMark: ['?'],
  attendance: [
    'attendance|attendence|att|percentage|percent|%|shortage|stand|standing|doing|status',
    'safe|short|below|low|lowest|behind',
    'on track',
    'too many|much',
    'bunks|skips|absences left',
    'at risk',
    'in danger|trouble',
  ],
  gpa: ['cgpa|gpa|sgpa|cpi|spi|cg|pointer', 'grade point? average'],
  next: ['next|nxt|upcoming', 'coming up', 'up next', 'after this'],
  now: ['now|rn', 'right now'],
  schedule: ['timetable|schedule|scheduled|agenda|routine|sched|happening|finish', 'time table'],
  free: ['free|lunch|interval|nil|empty|tea', 'lunch|tea|short|coffee break', 'n / a'],

  past: ['was|were|had|did'],
  present: ['is|are|has|its|theres'],
  future: ['will|ill|wont|gonna|gotta|cant|cannot', 'going|planning|plan|have|has to'],
  morning: ['morning|mornings|morn'],
  evening: ['afternoon|afternoons|evening|evenings|night|nights|arvo'],
  ordinal: ['first|second|third|last'],
  weekly: ['every|each|weekly', 'every|each week'],

  stop: ['.|;'],
  but: ['but|however|though'],
  comma: [',', 'then|also'],
  and: ['and|&|+|/|n|nd|plus'],
  to: ['to|till|til|until|untill|through|thru|upto|>', 'up to', '- ~>', 'and end|ends|ending on?'],
  dash: ['-'],
  from: ['from|frm|start|starting|starts|begin|begins|beginning'],
  between: ['between'],
  at: ['in|at|@'],
  on: ['on'],
  link: ['of|for'],
  because: ['because|cause|coz|cuz|cos|bc|bcoz|bcz', 'due|owing|thanks to'],
  filler: [
    'i|im|ive|we|weve|my|me|our|it|the|a|an|this|that|there|am|be|been|being|do|does|have|having|get|as',
    'please|pls|plz|kindly|thanks|thx|ok|okay|hey|hi|yo|so|just|only|again|too|actually|still|really|safely',
    'lol|lmao|haha|ugh|oops|sadly|unfortunately|bro|btw|fyi|yay|finally|totally|completely|more',
    'nah|yeah|yep|yup|well|um|uh|hmm|omg|damn|dude|mate|yaar|tbh|ngl|sorry|oh|luckily|apparently',
    'meets|runs|held|happens|occurs',
    'takes place',
    'section {whole}',
    `${TEACHER} said|says|told us|me? that?`,
    'chuck|pop|stick|slot|pencil in',
    'put|mark|note|write|jot me? down',
    'mark|marked|log|record|put|enter|save|code|called|named|titled|worth|with|like|look|looks|looking|left|:|=|#|*',
    'thank you',
    'can|could you|u',
    'as well',
    'for once',
    'which was|were|got',
    'i can',
    // Reasons change nothing in what is saved.
    'overslept|sick|unwell|fever|headache|tired',
    'was|felt|feeling ill',
    'woke up late',
  ],
  /** Words that change a sentence in ways that the assistant cannot follow. Never part of a name. */
  doubt: [
    'maybe|might|probably|perhaps|almost|nearly|think|guess|wish|hope|if|or|unless|whether|would|should|could|can|may',
    'never|neither|nor|dont|doesnt|isnt|arent|havent|hasnt|shouldnt|instead|without|longer|anymore|undo|unmark|clear|stop|forget',
    'rename|swap|replace|edit|changed|ends|ended|before|after|since|by|about|around|late|early|half|twice|once|some|most',
    'alternate|alternating|alt|other|odd|even|fortnightly|biweekly|monthly|week|weeks|month|sometimes|usually',
    'he|she|they|you|his|her|their|friend|friends|roommate|everyone|nobody|who|why|mum|mom|dad',
    'exam|exams|test|quiz|viva|midterm|assignment|homework|hw|due|deadline|revise|revision|study|tbd|tba',
    'remind|call|meet|meeting|book|buy|order|watch|play|visit|appointment|dentist|doctor|gym|party|dinner|breakfast|movie|sleep|nap',
  ],
} as const;

export type Cue = keyof typeof CUE_PHRASES;

/** Long words that are put right when they are one slip of the thumb away. */
export const CORRECTED_WORDS = (
  'monday tuesday wednesday thursday friday saturday sunday january february september october ' +
  'november december today yesterday tomorrow attended attendance missed skipped bunked absent ' +
  'cancelled excused everything except classes lecture tutorial practical holiday target credits ' +
  'semester subject timetable schedule reschedule'
).split(' ');

/** Real words that lie one slip away from those above. */
export const UNCORRECTED_WORDS = new Set(
  'messed misses misled mossed slipped shipped sipped banked bucked bunker expect excerpt toady lecturer'.split(
    ' ',
  ),
);

/** A full stop after these ends no sentence. */
export const ABBREVIATIONS = new Set('rm no dr prof mr mrs ms sem lec tut bldg'.split(' '));

export const TEACHER_TITLES = new Set('dr prof professor mr mrs ms'.split(' '));
