import type { ReactNode, RefObject } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useControlStyles } from '../../../components/UI/Field';
import { IconButton } from '../../../components/UI/IconButton';
import { TOUCH_TARGET } from '../../../constants/theme';
import { usePalette } from '../../../hooks/theme';
import { useAssistantStore } from '../../../state/assistant';

export function SentenceField({ input }: { input: RefObject<TextInput | null> }): ReactNode {
  const palette = usePalette();
  const control = useControlStyles();
  const text = useAssistantStore((state) => state.text);
  const type = useAssistantStore((state) => state.type);

  function clear(): void {
    type('');
    input.current?.focus();
  }

  return (
    <View>
      <TextInput
        ref={input}
        aria-label="Sentence or timetable"
        placeholder="Type a sentence, ask a question, or paste your timetable"
        placeholderTextColor={palette.grey}
        multiline
        autoCorrect={false}
        value={text}
        onChangeText={type}
        style={[
          control.box,
          control.input,
          control.focused,
          styles.field,
          text.includes('\n') && styles.tall,
        ]}
      />
      {text ? (
        <IconButton icon="backspace-outline" label="Clear" onPress={clear} style={styles.clear} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: 66, maxHeight: 120, paddingRight: TOUCH_TARGET, verticalAlign: 'top' },
  tall: { minHeight: 104 },
  clear: { position: 'absolute', top: 0, right: 2 },
});
