import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS } from '../../constants/theme';
import { makeStyles } from '../../hooks/theme';
import { Button } from '../UI/Button';
import { Stack } from '../UI/Layout';
import { Text } from '../UI/Text';

interface Props {
  title: string;
  message?: string;
  /** Buttons, above Cancel. */
  actions?: ReactNode;
  cancelLabel?: string;
  onCancel: () => void;
  children?: ReactNode;
}

/** Open for as long as it is mounted. For a plain question, `useDialogs` is simpler. */
export function Dialog({
  title,
  message,
  actions,
  cancelLabel = 'Cancel',
  onCancel,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: top }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onCancel} style={StyleSheet.absoluteFill} />
        <View style={styles.panel}>
          <ScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
          >
            <Text role="heading" variant="figure">
              {title}
            </Text>
            {message ? <Text color="grey">{message}</Text> : null}
            {children}
          </ScrollView>
          <Stack gap={6} style={styles.actions}>
            {actions}
            <Button variant="plain" tone="grey" label={cancelLabel} onPress={onCancel} />
          </Stack>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles((palette) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 16,
    backgroundColor: palette.scrim,
  },
  panel: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '85%',
    borderRadius: RADIUS.hero,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  content: { gap: 12, padding: 20, paddingBottom: 8 },
  actions: { paddingHorizontal: 20, paddingVertical: 12 },
}));
