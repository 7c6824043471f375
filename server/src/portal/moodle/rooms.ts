const LABEL = String.raw`\b(?:(?:class)?room|venue|location|salle|raum|aula|sala|lokaal)\b(?: (?:no|number)\b\.?)?`;

const ROOM_LABEL = new RegExp(LABEL, 'i');
/** "Venue: Main Hall" */
const AFTER_COLON = new RegExp(
  String.raw`${LABEL} ?: ?([^\n;|()]{1,80}?)(?:\.?$|\. |\s*[;|()])`,
  'im',
);
/** "Room LH-204" or "room B 12", but not "room to be announced". */
const NUMBERED = new RegExp(
  String.raw`${LABEL} ((?:(?!(?:at|in|is|on|to|by) )[a-z]{1,2} )?[a-z.-]{0,12}\d(?:[\w./-]{0,20}\w)?)`,
  'i',
);

export function isRoomLabel(heading: string): boolean {
  return ROOM_LABEL.test(heading);
}

/** The room that a class's description names, or nothing. */
export function roomIn(description: string): string {
  return (AFTER_COLON.exec(description) ?? NUMBERED.exec(description))?.[1] ?? '';
}
