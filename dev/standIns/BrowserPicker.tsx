import type { ReactNode } from 'react';
import { PALETTES, RADIUS } from '../../src/constants/theme';
import type { PickerProps } from '../../src/types/picker';

export function BrowserPicker({
  mode,
  label,
  scheme,
  value,
  minDate,
  maxDate,
  onPick,
}: PickerProps): ReactNode {
  const { background, border, text } = PALETTES[scheme];
  return (
    <input
      required
      type={mode}
      aria-label={label}
      defaultValue={value}
      min={minDate}
      max={mode === 'date' ? (maxDate ?? '9999-12-31') : undefined}
      onChange={({ target }) => {
        if (target.validity.valid) onPick(target.value);
      }}
      style={{
        padding: 14,
        font: '18px system-ui, sans-serif',
        color: text,
        background,
        colorScheme: scheme,
        border: `1.5px solid ${border}`,
        borderRadius: RADIUS.control,
      }}
    />
  );
}
