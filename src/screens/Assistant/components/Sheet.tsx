import BottomSheet, { BottomSheetBackdrop } from '@gorhom/bottom-sheet';
import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH } from '../../../constants/theme';
import { makeStyles } from '../../../hooks/theme';
import { useAndroidBack } from '../../../hooks/useAndroidBack';

interface Props {
  label: string;
  /** It has finished sliding in. */
  onOpen: () => void;
  onClose: () => void;
  children: ReactNode;
}

const SNAP_POINTS = ['100%'];
const TOP_GAP = 24;
const HANDLE_HEIGHT = 20;
const CORNER = 24;

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel="Dismiss the assistant"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, styles.scrim]}
    />
  );
}

// The library's own ground and handle announce themselves as sliders, which adjust nothing here.
function Ground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().ground]} />;
}

function Handle(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

/** Open for as long as it is mounted. It is always at full height, so the keyboard only pads it. */
export function Sheet({ label, onOpen, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const sheet = useRef<BottomSheet>(null);
  const top = useSafeAreaInsets().top + TOP_GAP;
  const isInFront = useIsFocused();
  useAndroidBack(() => sheet.current?.close());

  return (
    <BottomSheet
      ref={sheet}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      snapPoints={SNAP_POINTS}
      topInset={top}
      enableDynamicSizing={false}
      enablePanDownToClose
      enableBlurKeyboardOnGesture
      backdropComponent={Backdrop}
      backgroundComponent={Ground}
      handleComponent={Handle}
      onChange={(index) => {
        if (index === 0) onOpen();
      }}
      onClose={onClose}
    >
      <KeyboardAvoidingView
        role="dialog"
        aria-modal={isInFront}
        aria-label={label}
        behavior="padding"
        keyboardVerticalOffset={top + HANDLE_HEIGHT}
        onAccessibilityEscape={onClose}
        style={styles.column}
      >
        {children}
      </KeyboardAvoidingView>
    </BottomSheet>
  );
}

const useStyles = makeStyles((palette) => ({
  scrim: { backgroundColor: palette.scrim },
  ground: {
    borderTopLeftRadius: CORNER,
    borderTopRightRadius: CORNER,
    backgroundColor: palette.background,
    boxShadow: `0 -1px 0 ${palette.border}`,
    pointerEvents: 'none',
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  grip: { width: 40, height: 4, borderRadius: 2, backgroundColor: palette.fill.grey },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
}));
