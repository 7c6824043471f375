import type { ReactNode } from 'react';
import { Tag } from '../../../components/UI/Tag';
import type { Highlight } from '../../../domain/schedule/highlight';
import type { TimeSpan } from '../../../domain/schedule/ranges';
import { countdownText } from '../../../domain/schedule/wording';
import { useNow } from '../../../state/clock';

const LOOKS = {
  current: { icon: 'radio-button-on', tone: 'primary' },
  upcoming: { icon: 'time-outline', tone: 'secondary' },
} as const;

/** The only part of Today that is drawn again every minute. */
export function Countdown({
  span,
  highlight,
}: {
  span: TimeSpan;
  highlight: Highlight;
}): ReactNode {
  return <Tag {...LOOKS[highlight]} label={countdownText(span, useNow().time)} />;
}
