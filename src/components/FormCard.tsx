import {Children, Fragment, isValidElement, type ReactElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Divider} from 'react-native-paper';

import {Card} from './Card';

/** A card of form rows, with a divider between each pair of direct children. */
export function FormCard({children}: {children: ReactNode}): ReactElement {
  return (
    <Card style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider bold />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: 4, paddingHorizontal: 14},
});
