/** Chinese, Japanese and Korean, which can wrap after any character. */
const WRAPS_ANYWHERE = /[\u3040-\u9fff\uac00-\ud7af]/;

interface NameLine {
  text: string;
  numberOfLines: number;
}

/**
 * Sets a name one word to a line. A block is too narrow for most words, and "Engin… Mathe…" is
 * easier to know than "Enginee ring…".
 */
export function nameLines(name: string, room: number): NameLine[] {
  const lines = Math.max(room, 1);
  if (WRAPS_ANYWHERE.test(name)) return [{ text: name, numberOfLines: lines }];
  const words = name.split(/\s+/);
  return [...words.slice(0, lines - 1), words.slice(lines - 1).join(' ')]
    .filter((text) => text !== '')
    .map((text) => ({ text, numberOfLines: 1 }));
}
