import { useCallback, useSyncExternalStore } from 'react';
import type { Standing } from '../domain/attendance/standing';
import { useClockStore } from '../state/clock';
import { timetableInView, useRecordsStore } from '../state/records';
import { useServices } from '../state/servicesContext';
import { cachedStandings } from '../state/standingCache';

function useFromStandings<Slice>(select: (standings: readonly Standing[]) => Slice): Slice {
  const services = useServices();
  const records = useRecordsStore.of(services);
  const clock = useClockStore.of(services);

  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [records.subscribe(onChange), clock.subscribe(onChange)];
      return () => stops.forEach((stop) => stop());
    },
    [records, clock],
  );

  return useSyncExternalStore(subscribe, () => {
    const state = records.getState();
    const options = {
      defaultTargetPct: state.settings.defaultTargetPct,
      now: clock.getState().now,
    };
    return select(cachedStandings(timetableInView(state), options));
  });
}

/** Every subject of the semester in view. A standing keeps its identity until it changes. */
export function useStandings(): readonly Standing[] {
  return useFromStandings((standings) => standings);
}

/** Renders again only when this subject's standing changes. Undefined once it is deleted. */
export function useStanding(subjectId: string): Standing | undefined {
  return useFromStandings((standings) => standings.find(({ subject }) => subject.id === subjectId));
}
