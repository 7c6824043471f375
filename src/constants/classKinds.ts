import { CLASS_KINDS } from '@leeway/protocol/classes';
import type { ClassKind } from '@leeway/protocol/classes';

export const KIND_LABELS: Record<ClassKind, string> = {
  lecture: 'Lecture',
  lab: 'Lab',
  tutorial: 'Tutorial',
};

export const KIND_OPTIONS = CLASS_KINDS.map((value) => ({ value, label: KIND_LABELS[value] }));
