import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormText } from '../../../components/Form/FormText';
import { Icon } from '../../../components/UI/Icon';
import { IconButton } from '../../../components/UI/IconButton';
import { Inline } from '../../../components/UI/Layout';
import { Touchable } from '../../../components/UI/Touchable';
import { TOUCH_TARGET } from '../../../constants/theme';
import type { GradingDraft } from '../../../domain/grades/grading';
import { spokenGrade } from '../../../domain/grades/wording';
import { parseTypedNumber } from '../../../utils/typedNumber';

export function LetterLine({
  index,
  onRemove,
}: {
  index: number;
  onRemove: () => void;
}): ReactNode {
  const { control, setValue } = useFormContext<GradingDraft>();
  const line = `customLetters.${index}` as const;
  const [letter, points, earnsCredit] = useWatch({
    control,
    name: [`${line}.letter`, `${line}.points`, `${line}.earnsCredit`],
  });
  const name = letter ? spokenGrade(letter) : `grade ${index + 1}`;

  function setEarnsCredit(value: boolean): void {
    setValue(`${line}.earnsCredit`, value, { shouldDirty: true });
  }

  /** No points is nearly always a fail, so the tick follows the points to and from zero. */
  function followPoints(typed: string): void {
    const isZero = parseTypedNumber(typed) === 0;
    if (isZero !== (parseTypedNumber(points) === 0)) setEarnsCredit(!isZero);
  }

  return (
    <Inline align="flex-start">
      <FormText
        grow
        labelHidden
        control={control}
        name={`${line}.letter`}
        label={`Grade ${index + 1}`}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormText
        grow
        labelHidden
        control={control}
        name={`${line}.points`}
        label={`Points for ${name}`}
        inputMode="decimal"
        onChange={({ nativeEvent }) => followPoints(nativeEvent.text)}
      />
      <Inline gap={0}>
        <Touchable
          role="checkbox"
          aria-label={`${name} earns credit`}
          aria-checked={earnsCredit}
          style={styles.tick}
          onPress={() => setEarnsCredit(!earnsCredit)}
        >
          <Icon
            name={earnsCredit ? 'checkbox' : 'square-outline'}
            size={24}
            color={earnsCredit ? 'primary' : 'grey'}
          />
        </Touchable>
        <IconButton icon="close" label={`Remove ${name}`} onPress={onRemove} />
      </Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  tick: { width: TOUCH_TARGET, height: 48, alignItems: 'center', justifyContent: 'center' },
});
