import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ToneColor} from '../theme/createColors';
import {spacing} from '../theme/layout';
import {FormScrollView} from './FormScrollView';
import {layoutStyles} from './layoutStyles';
import {Screen} from './Screen';
import {ScreenBar} from './ScreenBar';
import {useScreenLayout} from './useScreenLayout';

interface Props {
  header: ReactNode;
  first: ReactNode;
  second: ReactNode;
  footer?: ReactNode;
  /** The column that the footer shortens. Defaults to "first". */
  footerColumn?: 'first' | 'second';
  backdropColor?: ToneColor;
}

/**
 * A screen of two groups: columns that scroll separately when the layout `hasColumns`, and one stack otherwise.
 * Both layouts have the same elements, so that a rotation keeps open sheets and typed text.
 */
export function ColumnsScreen({
  header,
  first,
  second,
  footer,
  footerColumn = 'first',
  backdropColor,
}: Props): ReactElement {
  const {hasColumns} = useScreenLayout();
  return (
    <Screen
      isFullWidth={hasColumns}
      backdropColor={backdropColor}
      header={header}
      footer={!hasColumns && footer}
    >
      <View style={styles.content}>
        <View style={[styles.stack, hasColumns && [StyleSheet.absoluteFill, styles.columns]]}>
          <Column footer={footerColumn === 'first' && footer}>{first}</Column>
          <Column footer={footerColumn === 'second' && footer}>{second}</Column>
        </View>
      </View>
    </Screen>
  );
}

function Column({footer, children}: {footer: ReactNode; children: ReactNode}): ReactElement {
  const {hasColumns} = useScreenLayout();
  return (
    <View style={[styles.stack, hasColumns && layoutStyles.halfColumn]}>
      <FormScrollView contentContainerStyle={styles.stack}>{children}</FormScrollView>
      {hasColumns && <ScreenBar>{footer}</ScreenBar>}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  stack: {gap: spacing.gap},
  columns: {flexDirection: 'row'},
});
