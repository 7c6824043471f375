import type { ReactNode } from 'react';
import { Circle, Polygon, Polyline } from 'react-native-svg';
import type { Tone } from '../../constants/theme';
import { usePalette } from '../../hooks/theme';

export interface ChartPoint {
  x: number;
  y: number;
}

/** Lines differ in stroke as well as in colour. */
const STROKES = {
  solid: { strokeWidth: 2.5 },
  thin: { strokeWidth: 1.25 },
  dashed: { strokeWidth: 2, strokeDasharray: [5, 5] },
  dotted: { strokeWidth: 2.5, strokeDasharray: [0.1, 5] },
};

export interface ChartSeries {
  /** Its label in the legend. */
  name: string;
  tone: Tone;
  points: readonly ChartPoint[];
  stroke?: keyof typeof STROKES;
  dots?: 'all' | 'last';
  /** Tints the area beneath it. */
  shaded?: boolean;
}

function outline(points: readonly ChartPoint[]): string {
  return points.map(({ x, y }) => `${x},${y}`).join(' ');
}

/** Its points, and `floor`, are in pixels. */
export function SeriesLine({
  tone,
  points,
  stroke = 'solid',
  dots,
  shaded,
  floor,
}: ChartSeries & { floor: number }): ReactNode {
  const palette = usePalette();
  const color = palette[tone];
  const feet = [...points.slice(-1), ...points.slice(0, 1)].map(({ x }) => ({ x, y: floor }));
  return (
    <>
      {shaded && <Polygon points={outline([...points, ...feet])} fill={color} fillOpacity={0.12} />}
      <Polyline
        points={outline(points)}
        fill="none"
        stroke={color}
        strokeLinecap="round"
        strokeLinejoin="round"
        {...STROKES[stroke]}
      />
      {dots &&
        points
          .slice(dots === 'last' ? -1 : 0)
          .map(({ x, y }, index) => (
            <Circle
              key={index}
              cx={x}
              cy={y}
              r={5}
              fill={color}
              stroke={palette.surface}
              strokeWidth={2}
            />
          ))}
    </>
  );
}
