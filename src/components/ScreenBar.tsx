import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

import {useKeyboardStatus} from './KeyboardFrame';

/** A header or a footer. It gives its height to the text field while the keyboard is "openCompact". */
export function ScreenBar({style, children}: Pick<ViewProps, 'style' | 'children'>): ReactElement | null {
  const isHidden = useKeyboardStatus() === 'openCompact';
  return children ? <View style={[style, isHidden && styles.hidden]}>{children}</View> : null;
}

const styles = StyleSheet.create({
  hidden: {display: 'none'},
});
