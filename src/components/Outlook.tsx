import type { ReactNode } from 'react';
import type { Standing } from '../domain/attendance/standing';
import { kindWarnings, outOfReachText, termLine } from '../domain/attendance/wording';
import type { Look } from './Marking/looks';
import { Icon } from './UI/Icon';
import { Inline } from './UI/Layout';
import { Text } from './UI/Text';

interface Remark extends Look {
  text: string;
}

/** What the forecast line leaves unsaid: the end of term, and any kind of class that lags. */
export function outlookOf(standing: Standing): Remark[] {
  const remarks: (Look & { text: string | null })[] = [
    { text: outOfReachText(standing), tone: 'red', icon: 'alert-circle-outline' },
    { text: termLine(standing), tone: 'grey', icon: 'flag-outline' },
    ...kindWarnings(standing).map(
      (text) => ({ text, tone: 'amber', icon: 'warning-outline' }) as const,
    ),
  ];
  return remarks.filter((remark): remark is Remark => remark.text !== null);
}

export function RemarkLine({ text, tone, icon }: Remark): ReactNode {
  return (
    <Inline gap={6}>
      <Icon name={icon} size={16} color={tone} />
      <Text variant="detail" color={tone}>
        {text}
      </Text>
    </Inline>
  );
}
