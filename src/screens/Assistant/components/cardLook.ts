import { MARK_LOOKS } from '../../../components/Marking/looks';
import type { Look } from '../../../components/Marking/looks';
import type { Proposal } from '../../../domain/assistant/proposals';
import { MARK_LABELS } from '../../../domain/attendance/wording';

type CardLook = Look & { label: string };

const LOOKS: Record<Exclude<Proposal['intent'], 'mark' | 'markDay'>, CardLook> = {
  slot: { label: 'Weekly', icon: 'calendar-outline', tone: 'primary' },
  extraClass: { label: 'Extra', icon: 'add', tone: 'primary' },
  moveClass: { label: 'Move class', icon: 'swap-horizontal', tone: 'primary' },
  dropClass: { label: 'Drop class', icon: 'remove', tone: 'grey' },
  holiday: { label: 'Holiday', icon: 'sunny-outline', tone: 'green' },
  openingCount: { label: 'Opening count', icon: 'flag-outline', tone: 'primary' },
  subject: { label: 'New subject', icon: 'book-outline', tone: 'primary' },
  target: { label: 'Attendance target', icon: 'locate-outline', tone: 'primary' },
  grade: { label: 'Grade', icon: 'school-outline', tone: 'primary' },
  ask: { label: 'Answer', icon: 'sparkles', tone: 'secondary' },
  pick: { label: 'Several match', icon: 'help', tone: 'amber' },
  editor: { label: 'Unfinished', icon: 'ellipsis-horizontal', tone: 'amber' },
  refuse: { label: 'Cannot be saved', icon: 'alert', tone: 'red' },
  unknown: { label: 'Not understood', icon: 'help', tone: 'grey' },
};

export function lookOf(proposal: Proposal): CardLook {
  if (proposal.intent === 'mark' || proposal.intent === 'markDay') {
    return { ...MARK_LOOKS[proposal.status], label: MARK_LABELS[proposal.status] };
  }
  const look = LOOKS[proposal.intent];
  const isClass = proposal.intent === 'slot' || proposal.intent === 'extraClass';
  return isClass ? { ...look, label: `${look.label} ${proposal.kind}` } : look;
}
