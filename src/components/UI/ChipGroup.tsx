import type { ReactNode } from 'react';
import { Chip } from './Chip';
import type { ChipProps } from './Chip';
import { Inline } from './Layout';

export interface ChipOption<Value> extends Pick<
  ChipProps,
  'label' | 'icon' | 'dot' | 'aria-label' | 'sharesRow'
> {
  value: Value;
}

interface Props<Value> {
  label: string;
  options: readonly ChipOption<Value>[];
  /** One value, or a list when several can be selected. */
  selected: NoInfer<Value> | readonly NoInfer<Value>[] | null | undefined;
  onSelect: (value: Value) => unknown;
}

export function ChipGroup<Value extends string | number | boolean>({
  label,
  options,
  selected,
  onSelect,
}: Props<Value>): ReactNode {
  const isMultiple = Array.isArray(selected);
  return (
    <Inline
      wrap
      gap={options[0]?.sharesRow ? 0 : undefined}
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={{ rowGap: 0, maxWidth: '100%' }}
    >
      {options.map(({ value, ...chip }) => (
        <Chip
          key={String(value)}
          role={isMultiple ? 'checkbox' : 'radio'}
          selected={isMultiple ? selected.includes(value) : selected === value}
          onPress={() => onSelect(value)}
          {...chip}
        />
      ))}
    </Inline>
  );
}
