import type { LocalDate } from '@leeway/protocol/dates';

export interface PickerProps {
  mode: 'date' | 'time';
  label: string;
  /** The `LocalDate` or `LocalTime` that the picker opens on. */
  value: string;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  onPick: (value: string) => void;
  onCancel: () => void;
}
