import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GUTTER } from '../../constants/theme';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { IconButton } from './IconButton';
import { Inline, Stack } from './Layout';
import { ScreenBody } from './ScreenBody';
import type { ScreenBodyProps } from './ScreenBody';
import { ScreenFooter } from './ScreenFooter';
import { ScreenFrame } from './ScreenFrame';
import { Text } from './Text';

interface Props extends ScreenBodyProps {
  title: string;
  subtitle?: string;
  /** Icon buttons at the right of the header. */
  actions?: ReactNode;
  /** Stays in view below the content and above the keyboard. The main button goes here. */
  footer?: ReactNode;
  /** For a step within a screen. The default leaves the screen. */
  onBack?: () => void;
}

/** A screen above the tabs, with a back button. */
export function Screen({ title, subtitle, actions, footer, onBack, ...body }: Props): ReactNode {
  const navigation = useNavigation();
  useAndroidBack(onBack);
  return (
    <ScreenFrame>
      <Inline gap={4} style={styles.header}>
        <IconButton
          icon="chevron-back"
          label="Back"
          onPress={onBack ?? (() => navigation.goBack())}
        />
        <Stack gap={0} grow>
          <Text role="heading" variant="figure">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="subtitle" color="grey">
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        {actions}
      </Inline>
      <ScreenBody {...body} />
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: 4, paddingRight: GUTTER - 4, paddingVertical: 10 },
});
