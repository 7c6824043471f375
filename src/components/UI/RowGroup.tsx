import { Children, Fragment, isValidElement } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { makeStyles } from '../../hooks/theme';
import { Card } from './Card';

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** A card of rows, with a line between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const useStyles = makeStyles((palette) => ({
  group: { paddingVertical: 2, gap: 0 },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: palette.border },
}));
