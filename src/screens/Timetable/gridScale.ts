import { minutesOfDay } from '@leeway/protocol/dates';
import type { LocalTime } from '@leeway/protocol/dates';
import type { ViewStyle } from 'react-native';
import { TOUCH_TARGET } from '../../constants/theme';
import type { Week, WeekDay } from '../../domain/schedule/week';
import { sumBy } from '../../utils/collections';

// With these, five teaching days and a free weekend fit a 360 wide phone. More scrolls sideways.
const AXIS_WIDTH = 32;
const DAY_WIDTH = 48;
const HOUR_HEIGHT = { usual: 64, most: 132 };

/** The grid's measures. They grow with the phone's text size, so that a block holds as much. */
export interface GridScale {
  fontScale: number;
  axisWidth: number;
  minWidth: number;
  hourHeight: number;
  height: number;
  yOf: (time: LocalTime) => number;
  columnOf: (day: WeekDay) => ViewStyle;
}

/** Tall enough for the week's shortest class to be tapped. */
function hourHeightFor(days: readonly WeekDay[]): number {
  const needed = days
    .flatMap(({ classes }) => classes)
    .map(({ item }) => (TOUCH_TARGET * 60) / (minutesOfDay(item.end) - minutesOfDay(item.start)));
  return Math.min(Math.max(HOUR_HEIGHT.usual, ...needed), HOUR_HEIGHT.most);
}

export function gridScale({ days, hours }: Week, fontScale: number): GridScale {
  const [firstHour = 0] = hours;
  const axisWidth = AXIS_WIDTH * fontScale;
  const hourHeight = hourHeightFor(days) * fontScale;
  const isFreeWeek = days.every(({ classes }) => classes.length === 0);
  const widthOf = ({ classes }: WeekDay): number =>
    Math.max(TOUCH_TARGET, ...classes.map(({ lanes }) => lanes * DAY_WIDTH)) * fontScale;

  return {
    fontScale,
    axisWidth,
    hourHeight,
    minWidth: axisWidth + sumBy(days, widthOf),
    height: hours.length * hourHeight,
    yOf: (time) => (minutesOfDay(time) / 60 - firstHour) * hourHeight,
    // Spare width goes to the days that have classes.
    columnOf: (day) => ({
      width: widthOf(day),
      flexGrow: Number(isFreeWeek || day.classes.length > 0),
    }),
  };
}
