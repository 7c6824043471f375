import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../constants/theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { RowText } from './RowText';
import { Touchable } from './Touchable';
import type { TouchableProps } from './Touchable';

export interface RowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-label' | 'disabled'
> {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** A row that can be tapped ends in a chevron, unless this is given (null for nothing). */
  trailing?: ReactNode;
  onPress?: () => unknown;
}

/** One line of a `RowGroup`. */
export function Row({
  title,
  detail,
  icon,
  tone,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={18} />,
  ...props
}: RowProps): ReactNode {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <RowText title={title} detail={detail} />
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row} {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
});
