export const CLASS_KINDS = ['lecture', 'lab', 'tutorial'] as const;
export type ClassKind = (typeof CLASS_KINDS)[number];
