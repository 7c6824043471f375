import type { LocalDate } from '@leeway/protocol/dates';
import type { ComponentType } from 'react';
import type { Scheme } from '../constants/theme';

export interface PickerProps {
  mode: 'date' | 'time';
  label: string;
  scheme: Scheme;
  /** The `LocalDate` or `LocalTime` that the picker opens on. */
  value: string;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  onPick: (value: string) => void;
  onCancel: () => void;
}

/** The date or time picker. It is open for as long as it is mounted. */
export interface Picker {
  Component: ComponentType<PickerProps>;
  /** Android's picker is a dialog and picks once. Others are drawn inline, and pick as they turn. */
  isDialog: boolean;
}
