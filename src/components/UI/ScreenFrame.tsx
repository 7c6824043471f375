import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { Edge } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH } from '../../constants/theme';
import { makeStyles } from '../../hooks/theme';

interface Props {
  edges?: Edge[];
  children: ReactNode;
}

/** Keeps a screen clear of the notch, the home bar and the keyboard. */
export function ScreenFrame({ edges, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView edges={edges} style={styles.ground}>
      {/* Android draws edge to edge and no longer resizes the window, so it needs padding too. */}
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        {children}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = makeStyles((palette) => ({
  ground: { flex: 1, backgroundColor: palette.background },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
}));
