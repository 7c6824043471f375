import { useState } from 'react';
import type { ReactNode } from 'react';
import { Notice } from '../../../components/UI/Notice';
import { Row } from '../../../components/UI/Row';
import { RowGroup } from '../../../components/UI/RowGroup';
import { useCalendarStore } from '../../../state/calendars';
import { messageFor } from '../../../utils/errors';
import type { DraftSourceProps } from './props';

export function FileChoice({ onDraft }: DraftSourceProps): ReactNode {
  const fromFile = useCalendarStore((state) => state.fromFile);
  const [problem, setProblem] = useState('');

  async function pick(): Promise<void> {
    setProblem('');
    try {
      const draft = await fromFile();
      if (draft) onDraft(draft);
    } catch (error) {
      setProblem(messageFor(error, 'That file could not be opened. Download it again.'));
    }
  }

  return (
    <>
      <RowGroup>
        <Row
          icon="folder-open-outline"
          title="Choose an .ics file"
          detail="From your university or a classmate"
          onPress={pick}
        />
      </RowGroup>
      {problem ? <Notice tone="red" message={problem} /> : null}
    </>
  );
}
