import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Field } from '../../../components/UI/Field';
import { Icon } from '../../../components/UI/Icon';
import { Inline } from '../../../components/UI/Layout';
import { Touchable } from '../../../components/UI/Touchable';
import { DASHED, RADIUS } from '../../../constants/theme';
import { SUBJECT_COLORS } from '../../../domain/schedule/colors';
import { makeStyles } from '../../../hooks/theme';

interface Props {
  value: string;
  onChange: (color: string) => void;
}

export function ColorField({ value, onChange }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Field label="Colour">
      <Inline wrap gap={0} role="radiogroup" aria-label="Colour">
        {SUBJECT_COLORS.map(({ name, value: color }) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={name}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={styles.choice}
          >
            <View style={[styles.ring, color === value && styles.chosen]}>
              <View style={[styles.swatch, { backgroundColor: color }]}>
                {color === value && <Icon name="checkmark" color="onTone" />}
              </View>
            </View>
          </Touchable>
        ))}
      </Inline>
    </Field>
  );
}

const useStyles = makeStyles((palette) => ({
  choice: { width: '16.6%', alignItems: 'center', paddingVertical: 3 },
  ring: { ...DASHED, padding: 3, borderRadius: RADIUS.pill, borderColor: 'transparent' },
  chosen: { borderColor: palette.primary },
  swatch: {
    width: 35,
    height: 35,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
