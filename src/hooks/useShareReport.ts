import { reportCsv } from '../domain/attendance/report/csv';
import { reportPage } from '../domain/attendance/report/page';
import type { Standing } from '../domain/attendance/standing';
import { useToday } from '../state/clock';
import { useDialogs } from '../state/dialog';
import { timetableInView, useRecordsStore, useSettings } from '../state/records';
import { useAttempt } from './useAttempt';
import { useDevice } from './useDevice';
import { useFormatTime } from './useFormatTime';

const FORMATS = [
  { value: 'pdf', label: 'PDF', detail: 'Totals, absences and excused dates, to show a tutor' },
  { value: 'csv', label: 'CSV', detail: 'Every class so far, for a spreadsheet' },
] as const;

/** Asks for a format, and hands the report on these subjects to the share sheet. */
export function useShareReport(standings: readonly Standing[]): () => Promise<void> {
  const { files } = useDevice();
  const { choose } = useDialogs();
  const attempt = useAttempt();
  const context = {
    semester: useRecordsStore((state) => timetableInView(state).semester),
    defaultTargetPct: useSettings().defaultTargetPct,
    today: useToday(),
    formatTime: useFormatTime(),
  };

  return async () => {
    const format = await choose({ title: 'Attendance report', options: FORMATS });
    if (!format) return;
    const name = `attendance-${context.today}.${format}`;
    await attempt(
      () =>
        format === 'pdf'
          ? files.sharePdf({ name, html: reportPage(standings, context) })
          : files.shareText({ name, mimeType: 'text/csv', text: reportCsv(standings) }),
      'The report could not be made. Try again.',
    );
  };
}
