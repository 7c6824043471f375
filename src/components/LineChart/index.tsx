import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { usePalette } from '../../hooks/theme';
import { Inline, Stack } from '../UI/Layout';
import { Text } from '../UI/Text';
import { SeriesLine } from './SeriesLine';
import type { ChartSeries } from './SeriesLine';

export interface ChartTick {
  at: number;
  label: string;
}

interface Props {
  /** What the chart shows, in full sentences, for a screen reader. */
  description: string;
  /** Drawn in order, so the last is on top. */
  series: readonly ChartSeries[];
  /** Each axis runs far enough to hold its ticks and every point. */
  xTicks: readonly ChartTick[];
  yTicks: readonly ChartTick[];
}

const HEIGHT = 190;
const MARGIN = { top: 10, right: 20, bottom: 28, left: 44 };
const X_LABEL_WIDTH = 64;
const LEGEND_SAMPLE = [
  { x: 2, y: 4 },
  { x: 18, y: 4 },
];
// The labels have fixed places. The description says the same at any text size.
const AXIS_TEXT = {
  variant: 'caption',
  color: 'grey',
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.15,
} as const;

function scale(values: number[], from: number, to: number): (value: number) => number {
  const least = Math.min(...values);
  const span = Math.max(...values) - least;
  return (value) => from + (to - from) * (span > 0 ? (value - least) / span : 0.5);
}

export function LineChart({ description, series, xTicks, yTicks }: Props): ReactNode {
  const { border } = usePalette();
  const [width, setWidth] = useState(0);
  const drawn = series.filter(({ points }) => points.length > 0);
  const points = drawn.flatMap((line) => line.points);
  const [right, floor] = [width - MARGIN.right, HEIGHT - MARGIN.bottom];
  const toX = scale(
    [...xTicks.map(({ at }) => at), ...points.map(({ x }) => x)],
    MARGIN.left,
    right,
  );
  const toY = scale(
    [...yTicks.map(({ at }) => at), ...points.map(({ y }) => y)],
    floor,
    MARGIN.top,
  );

  const plot = (
    <>
      <Svg width={width} height={HEIGHT}>
        {yTicks.map(({ at }) => (
          <Line key={at} x1={MARGIN.left} x2={right} y1={toY(at)} y2={toY(at)} stroke={border} />
        ))}
        {drawn.map((line) => (
          <SeriesLine
            key={line.name}
            {...line}
            points={line.points.map(({ x, y }) => ({ x: toX(x), y: toY(y) }))}
            floor={floor}
          />
        ))}
      </Svg>
      {yTicks.map(({ at, label }) => (
        <Text key={at} {...AXIS_TEXT} style={[styles.yLabel, { top: toY(at) - 8 }]}>
          {label}
        </Text>
      ))}
      {xTicks.map(({ at, label }) => (
        <Text key={at} {...AXIS_TEXT} centered style={[styles.xLabel, { left: toX(at) }]}>
          {label}
        </Text>
      ))}
    </>
  );

  return (
    <Stack gap={8} accessible role="img" aria-label={description}>
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && plot}
      </View>
      <Inline wrap gap={12} style={styles.legend}>
        {drawn.map(({ name, tone, stroke }) => (
          <Inline key={name} gap={4}>
            <Svg width={20} height={8}>
              <SeriesLine
                name={name}
                tone={tone}
                stroke={stroke}
                points={LEGEND_SAMPLE}
                floor={0}
              />
            </Svg>
            <Text variant="caption" color="grey">
              {name}
            </Text>
          </Inline>
        ))}
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT },
  yLabel: { position: 'absolute', left: 0, width: MARGIN.left - 6, textAlign: 'right' },
  xLabel: { position: 'absolute', bottom: 2, width: X_LABEL_WIDTH, marginLeft: -X_LABEL_WIDTH / 2 },
  legend: { justifyContent: 'center', rowGap: 4 },
});
