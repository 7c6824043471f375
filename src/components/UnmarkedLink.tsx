import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { RADIUS, TOUCH_TARGET } from '../constants/theme';
import { makeStyles } from '../hooks/theme';
import { Icon } from './UI/Icon';
import { Inline } from './UI/Layout';
import { Text } from './UI/Text';
import { Touchable } from './UI/Touchable';

/** Goes beside a figure, which leaves these classes out until they are marked. */
export function UnmarkedLink({
  count,
  subjectId,
}: {
  count: number;
  subjectId?: string;
}): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  if (count === 0) return null;
  return (
    <Touchable
      aria-label={`${count} unmarked. Catch up`}
      onPress={() => navigation.navigate('CatchUp', { subjectId })}
      style={styles.link}
    >
      <Text variant="label">{count} unmarked</Text>
      <Inline gap={2}>
        <Text variant="label" color="amber">
          Catch up
        </Text>
        <Icon name="chevron-forward" size={16} color="amber" />
      </Inline>
    </Touchable>
  );
}

const useStyles = makeStyles((palette) => ({
  link: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
    backgroundColor: palette.tint.amber,
  },
}));
