export const SPACES = / {2,}/;
const TAB = /\t/;
const DELIMITERS = [TAB, /\|/, /;/, /,/, SPACES];
const EMPTY_CELL = /^[\s\-–—_.:*=]*$|^\s*(x+|na|holiday)\s*$/i;

export function delimiterOf(header: string): RegExp | undefined {
  return DELIMITERS.find((candidate) => candidate.test(header));
}

export function cellsOf(line: string, delimiter: RegExp): string[] {
  const unquote = (_: string, quoted: string): string => quoted.split(delimiter).join(' ');
  const unquoted = delimiter === TAB ? line : line.replace(/"([^"]*)"/g, unquote);
  return unquoted
    .replace(/^\s*\|/, '')
    .split(delimiter)
    .map((cell) => cell.trim());
}

export function isEmptyCell(cell: string): boolean {
  return EMPTY_CELL.test(cell);
}
