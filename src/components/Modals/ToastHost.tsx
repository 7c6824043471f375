import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, RADIUS } from '../../constants/theme';
import { makeStyles } from '../../hooks/theme';
import { useIsKeyboardOpen } from '../../hooks/useIsKeyboardOpen';
import { useToastStore } from '../../state/toast';
import { Button } from '../UI/Button';
import { Icon } from '../UI/Icon';
import { IconButton } from '../UI/IconButton';
import { Inline } from '../UI/Layout';
import { Text } from '../UI/Text';

const VISIBLE_MS = 6000;
const TAB_BAR_HEIGHT = 72;
const GAP = 8;

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isKeyboardOpen = useIsKeyboardOpen();
  const toast = useToastStore((state) => state.toast);
  const dismiss = useToastStore((state) => state.dismiss);
  const footerHeight = useToastStore((state) => state.footerHeight || TAB_BAR_HEIGHT);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismiss, VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [toast, dismiss]);

  if (!toast) return null;
  const { message, isError, action } = toast;
  const place =
    isError || isKeyboardOpen
      ? { top: insets.top + GUTTER }
      : { bottom: insets.bottom + footerHeight + GAP };

  function act(): void {
    dismiss();
    action?.run();
  }

  return (
    <View pointerEvents="box-none" style={[styles.lane, place]}>
      <Inline role={isError ? 'alert' : 'status'} gap={0} style={styles.toast}>
        <Icon
          name={isError ? 'alert-circle' : 'checkmark-circle'}
          color={isError ? 'red' : 'green'}
        />
        <Text variant="detail" style={styles.message}>
          {message}
        </Text>
        {action && <Button variant="plain" label={action.label} onPress={act} />}
        <IconButton icon="close" label="Dismiss" onPress={dismiss} />
      </Inline>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  lane: { position: 'absolute', left: GUTTER, right: GUTTER, alignItems: 'center' },
  toast: {
    width: '100%',
    maxWidth: 480,
    paddingLeft: 14,
    paddingVertical: 4,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.tint.grey,
    boxShadow: '0 6px 20px #00000040',
  },
  message: { flex: 1, marginHorizontal: 10, marginVertical: 6 },
}));
