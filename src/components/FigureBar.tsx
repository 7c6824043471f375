import type { ReactNode } from 'react';
import type { Figure } from '../domain/attendance/standing';
import { percentOf } from '../domain/attendance/tally';
import { ProgressBar } from './UI/ProgressBar';

export function FigureBar({ figure }: { figure: Figure }): ReactNode {
  const { tally, targetPct, forecast } = figure;
  return <ProgressBar percent={percentOf(tally)} tone={forecast.status} tickAt={targetPct} />;
}
