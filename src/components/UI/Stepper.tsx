import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { Inline } from './Layout';
import { RowText } from './RowText';
import { Text } from './Text';

interface Props {
  label: string;
  detail?: string;
  value: number;
  min?: number;
  max: number;
  onChange: (value: number) => unknown;
}

export function Stepper({ label, detail, value, min = 0, max, onChange }: Props): ReactNode {
  return (
    <Inline gap={4}>
      <RowText title={label} detail={detail} />
      <IconButton
        icon="remove"
        tone="primary"
        label={`${label}: decrease`}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="figure" centered aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="add"
        tone="primary"
        label={`${label}: increase`}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 36, flexShrink: 0 } });
