import type { ReactNode } from 'react';
import { reportCsv } from '../domain/attendance/report/csv';
import { reportPage } from '../domain/attendance/report/page';
import type { Standing } from '../domain/attendance/standing';
import { useAttempt } from '../hooks/useAttempt';
import { useDevice } from '../hooks/useDevice';
import { useFormatTime } from '../hooks/useFormatTime';
import { useToday } from '../state/clock';
import { useSemester, useSettings } from '../state/records';
import { Dialog } from './Modals/Dialog';
import { Button } from './UI/Button';

interface Props {
  standings: readonly Standing[];
  onClose: () => void;
}

export function ReportDialog({ standings, onClose }: Props): ReactNode {
  const { files } = useDevice();
  const attempt = useAttempt();
  const context = {
    semester: useSemester(),
    defaultTargetPct: useSettings().defaultTargetPct,
    today: useToday(),
    formatTime: useFormatTime(),
  };
  const name = `attendance-${context.today}`;
  const pdf = (): Promise<void> =>
    files.sharePdf({ name: `${name}.pdf`, html: reportPage(standings, context) });
  const csv = (): Promise<void> =>
    files.shareText({ name: `${name}.csv`, mimeType: 'text/csv', text: reportCsv(standings) });

  // It closes last, since on iOS a closing dialog takes a share sheet opened over it along.
  async function share(file: () => Promise<void>): Promise<void> {
    await attempt(file, 'The report could not be made. Try again.');
    onClose();
  }

  return (
    <Dialog
      title="Attendance report"
      message="The PDF has totals, absences and excused dates, to show a tutor. The CSV has every class so far, for a spreadsheet."
      onCancel={onClose}
      actions={
        <>
          <Button icon="document-text-outline" label="Share PDF" onPress={() => share(pdf)} />
          <Button
            variant="dashed"
            icon="grid-outline"
            label="Share CSV"
            onPress={() => share(csv)}
          />
        </>
      }
    />
  );
}
