import { useEffect, useState } from 'react';
import { readForSemester } from '../../services/calendars/reading';
import type { CalendarReading } from '../../services/calendars/reading';
import type { Semester } from '../../types/records';
import { messageFor } from '../../utils/errors';

interface Reading {
  /** The last one that finished. It stays while the next is under way. */
  result?: CalendarReading;
  problem?: string;
  isUnderWay: boolean;
  done: number;
}

export function useReading(text: string, zone: string, semester: Semester): Reading {
  const { startDate: from, endDate: until } = semester;
  const scope = [zone, from, until].join();
  const [done, setDone] = useState(0);
  const [last, setLast] = useState<Pick<Reading, 'result' | 'problem'> & { scope?: string }>({});

  useEffect(() => {
    let isWanted = true;
    void readForSemester(text, { zone, from, until }, (share) => isWanted && setDone(share))
      .then((result) => ({ result }))
      .catch((error: unknown) => ({
        problem: messageFor(error, 'It is damaged. Download it again.'),
      }))
      .then((outcome) => isWanted && setLast({ ...outcome, scope }));
    return () => {
      isWanted = false;
    };
  }, [text, zone, from, until, scope]);

  return { result: last.result, problem: last.problem, isUnderWay: last.scope !== scope, done };
}
