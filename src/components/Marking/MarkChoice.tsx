import type { ReactNode } from 'react';
import { RADIUS, TOUCH_TARGET } from '../../constants/theme';
import { MARK_OPTIONS } from '../../domain/attendance/wording';
import { makeStyles, usePalette } from '../../hooks/theme';
import type { MarkStatus } from '../../types/records';
import { Icon } from '../UI/Icon';
import { Inline, Stack } from '../UI/Layout';
import { Text } from '../UI/Text';
import { Touchable } from '../UI/Touchable';
import { MARK_LOOKS } from './looks';

interface Props {
  label: string;
  selected: MarkStatus | undefined;
  onSelect: (status: MarkStatus) => unknown;
  /** The three everyday marks in one row, in place of all four in two. */
  compact?: boolean;
}

export function MarkChoice({ label, selected, onSelect, compact }: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const options = MARK_OPTIONS.filter(({ value }) => !compact || value !== 'excused');

  // Yoga would measure the buttons' shares against the outer row if this one grew itself.
  return (
    <Stack grow={compact}>
      <Inline wrap gap={6} align="stretch" role="radiogroup" aria-label={label}>
        {options.map((option) => {
          const { tone, icon } = MARK_LOOKS[option.value];
          const isSelected = option.value === selected;
          const filled = { backgroundColor: palette[tone], borderColor: palette[tone] };
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(option.value)}
              style={[styles.button, compact ? styles.third : styles.half, isSelected && filled]}
            >
              <Icon name={icon} size={17} color={isSelected ? 'onTone' : tone} />
              <Text
                variant={compact ? 'caption' : 'label'}
                color={isSelected ? 'onTone' : 'text'}
                style={styles.label}
              >
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Inline>
    </Stack>
  );
}

const useStyles = makeStyles((palette) => ({
  button: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET + 4,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 4,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  third: { minWidth: '30%' },
  half: { minWidth: '48%', flexDirection: 'row', gap: 6 },
  label: { fontWeight: '600' },
}));
