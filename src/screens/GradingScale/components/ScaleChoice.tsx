import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { Icon } from '../../../components/UI/Icon';
import { Row } from '../../../components/UI/Row';
import { RowGroup } from '../../../components/UI/RowGroup';
import { letterDraftOf } from '../../../domain/grades/grading';
import type { GradingDraft } from '../../../domain/grades/grading';
import { PRESET_IDS, PRESETS } from '../../../domain/grades/presets';
import { scaleName } from '../../../domain/grades/scales';
import type { ScaleId } from '../../../types/records';

const NO_BREAK_SPACE = '\u00a0';

function describeScale(scale: ScaleId): string {
  if (scale === 'custom') return 'Edit the letters and points to match your university';
  return PRESETS[scale].letters
    .map(({ letter, points }) => [letter, points].join(NO_BREAK_SPACE))
    .join(', ');
}

export function ScaleChoice(): ReactNode {
  const { control, getValues, setValue } = useFormContext<GradingDraft>();
  const { field } = useController({ control, name: 'scale' });
  const { value: selected, onChange } = field;

  function select(scale: ScaleId): void {
    // A first table of one's own starts as a copy of the preset, which usually needs few edits.
    if (scale === 'custom' && selected !== 'custom' && getValues('customLetters').length === 0) {
      setValue('customLetters', PRESETS[selected].letters.map(letterDraftOf));
    }
    onChange(scale);
  }

  return (
    <View role="radiogroup" aria-label="Scale">
      <RowGroup>
        {[...PRESET_IDS, 'custom' as const].map((scale) => (
          <Row
            key={scale}
            role="radio"
            aria-checked={scale === selected}
            title={scaleName({ scale })}
            detail={describeScale(scale)}
            trailing={
              scale === selected ? (
                <Icon name="checkmark-circle" size={24} color="primary" />
              ) : (
                <Icon name="ellipse-outline" size={24} />
              )
            }
            onPress={() => select(scale)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
