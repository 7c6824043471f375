import { addDays } from '@leeway/protocol/dates';
import type { DateRange, LocalDate } from '@leeway/protocol/dates';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DASHED, RADIUS, TOUCH_TARGET } from '../constants/theme';
import { isWithin } from '../domain/schedule/ranges';
import { makeStyles } from '../hooks/theme';
import { PickerDialog } from './Modals/PickerDialog';
import { IconButton } from './UI/IconButton';
import { Inline } from './UI/Layout';
import { Text } from './UI/Text';
import { Touchable } from './UI/Touchable';

const STEP_DAYS = { day: 1, week: 7 };

interface Props {
  step: keyof typeof STEP_DAYS;
  label: string;
  date: LocalDate;
  range: DateRange;
  onChange: (date: LocalDate) => void;
}

/** Steps back and forth through a range. Its label opens the date picker, for a longer jump. */
export function DateStepper({ step, label, date, range, onChange }: Props): ReactNode {
  const styles = useStyles();
  const [isPicking, setIsPicking] = useState(false);
  const previous = addDays(date, -STEP_DAYS[step]);
  const next = addDays(date, STEP_DAYS[step]);

  function pick(picked: LocalDate): void {
    setIsPicking(false);
    onChange(picked);
  }

  return (
    <Inline gap={0} style={styles.stepper}>
      <View style={styles.pill} />
      <IconButton
        icon="chevron-back"
        label={`Previous ${step}`}
        disabled={!isWithin(previous, range)}
        onPress={() => onChange(previous)}
      />
      <Touchable
        aria-label={`Go to ${step}: ${label}`}
        onPress={() => setIsPicking(true)}
        style={styles.label}
      >
        <Text variant="label" centered>
          {label}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label={`Next ${step}`}
        disabled={!isWithin(next, range)}
        onPress={() => onChange(next)}
      />
      {isPicking && (
        <PickerDialog
          mode="date"
          label={`Go to ${step}`}
          value={date}
          minDate={range.from}
          maxDate={range.until}
          onPick={pick}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </Inline>
  );
}

const useStyles = makeStyles((palette) => ({
  stepper: { maxWidth: '100%' },
  // As tall as a chip beside it, while its buttons keep their full touch target.
  pill: {
    position: 'absolute',
    top: 4,
    bottom: 4,
    left: 0,
    right: 0,
    borderRadius: RADIUS.hero,
    borderWidth: DASHED.borderWidth,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  label: { flexShrink: 1, minWidth: 56, minHeight: TOUCH_TARGET, justifyContent: 'center' },
}));
