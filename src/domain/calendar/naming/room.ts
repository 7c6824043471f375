import { fieldIn, linesOf } from './fields';

interface Whereabouts {
  title: string;
  location: string;
  description: string;
}

/** Some systems add the teacher to the room, and list the two apart in the description. */
function withoutTeacher(location: string, description: string): string {
  const lines = linesOf(description);
  const room = lines.find((line) => /\d/.test(line) && location.startsWith(`${line} `));
  const rest = location.slice(room?.length).trim();
  return room && lines.includes(rest) && !/\d/.test(rest) ? room : location;
}

/** The location, unless a room is named elsewhere and the location is only its street or campus. */
export function roomOf({ title, location, description }: Whereabouts): string {
  const place = linesOf(location).join(', ');
  const named = fieldIn(description, 'room') || fieldIn(title, 'room');
  const [firstNamed = ''] = named.split(/[,;/]/);
  return place.includes(firstNamed.trim()) ? withoutTeacher(place, description) : named;
}
