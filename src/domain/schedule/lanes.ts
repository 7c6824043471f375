import type { LocalTime } from '@leeway/protocol/dates';
import type { TimeSpan } from './ranges';

export interface InLane<T> {
  item: T;
  lane: number;
  /** How many lanes share the column at that time. More than one means an overlap. */
  lanes: number;
}

/** Splits a day into runs of classes that are linked by overlaps. */
function clustersOf<T extends TimeSpan>(classes: readonly T[]): T[][] {
  const clusters: T[][] = [];
  let latestEnd = '';
  for (const each of classes) {
    if (each.start >= latestEnd) clusters.push([]);
    clusters.at(-1)?.push(each);
    if (each.end > latestEnd) latestEnd = each.end;
  }
  return clusters;
}

/** Sets one day's classes, given in time order, side by side wherever they overlap. */
export function assignLanes<T extends TimeSpan>(classes: readonly T[]): InLane<T>[] {
  return clustersOf(classes).flatMap((cluster) => {
    const laneEnds: LocalTime[] = [];
    const placed = cluster.map((item) => {
      const free = laneEnds.findIndex((end) => end <= item.start);
      const lane = free === -1 ? laneEnds.length : free;
      laneEnds[lane] = item.end;
      return { item, lane };
    });
    return placed.map((each) => ({ ...each, lanes: laneEnds.length }));
  });
}
