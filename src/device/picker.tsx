import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { Picker, PickerProps } from '../types/picker';
import { instantOf, momentOf } from '../utils/moment';
import { readRegion } from './region';

/** Times are picked on a day when no clock changes, so that every time exists. */
const ORDINARY_DAY = '2025-01-15';

interface NativeOptions {
  mode: PickerProps['mode'];
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onValueChange: (event: unknown, picked: Date) => void;
}

function nativeOptions({ mode, value, minDate, maxDate, onPick }: PickerProps): NativeOptions {
  return {
    mode,
    value: instantOf({ date: ORDINARY_DAY, time: '12:00', [mode]: value }),
    minimumDate: minDate ? instantOf({ date: minDate, time: '00:00' }) : undefined,
    maximumDate: maxDate ? instantOf({ date: maxDate, time: '23:59' }) : undefined,
    onValueChange: (_, picked) => onPick(momentOf(picked)[mode]),
  };
}

function AndroidPicker(props: PickerProps): ReactNode {
  const { mode } = props;
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...nativeOptions(props),
      is24Hour: readRegion().uses24HourClock,
      onDismiss: props.onCancel,
    }),
  );
  // Opening it again on a later render would reset what the student has turned it to.
  useEffect(() => {
    open();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosPicker(props: PickerProps): ReactNode {
  return (
    <DateTimePicker
      {...nativeOptions(props)}
      display="spinner"
      themeVariant={props.scheme}
      style={{ alignSelf: 'center' }}
    />
  );
}

export function createPicker(): Picker {
  return Platform.OS === 'android'
    ? { Component: AndroidPicker, isDialog: true }
    : { Component: IosPicker, isDialog: false };
}
