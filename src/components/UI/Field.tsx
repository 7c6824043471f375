import type { ReactNode } from 'react';
import { RADIUS, TOUCH_TARGET } from '../../constants/theme';
import { makeStyles } from '../../hooks/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Stack } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** For a field that a column heading names. Screen readers still get the label. */
  labelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Shares a row with other fields. */
  grow?: boolean;
}

/** A control with its label above it, and its error or hint below. */
export function Field({
  label,
  labelHidden,
  hint,
  error,
  grow,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <Stack gap={6} grow={grow}>
      {!labelHidden && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Text role="alert" variant="detail" color="red">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="grey">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

export const useControlStyles = makeStyles((palette) => ({
  box: {
    minHeight: 48,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  focused: { borderColor: palette.primary, outlineWidth: 0, outlineStyle: 'solid' },
  invalid: { borderColor: palette.red },
  input: { fontSize: 16, color: palette.text },
  beforeTrailing: { paddingRight: TOUCH_TARGET },
  trailing: { position: 'absolute', top: 0, right: 2, bottom: 0, justifyContent: 'center' },
  picker: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 4 },
}));
