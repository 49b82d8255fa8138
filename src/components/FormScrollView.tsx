import {createContext, type ReactElement, useCallback, useContext, useEffect, useRef, useState} from 'react';
import {Keyboard, ScrollView, type ScrollViewProps, StyleSheet, View} from 'react-native';

import {useKeyboardStatus} from './KeyboardFrame';
import {useMeasuredSize} from './useMeasuredSize';

/** A text field passes its view when it gains the focus, and null when it loses it. */
export const FieldFocusContext = createContext<((field: View | null) => void) | null>(null);

/** Keeps the focused text field in view while the keyboard is open, which iOS does not do for a multiline input. */
export function FormScrollView({
  children,
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [size, handleLayout] = useMeasuredSize();
  const [contentSize, handleContentLayout] = useMeasuredSize();
  const [focusedField, setFocusedField] = useState<View | null>(null);
  const isKeyboardOpen = useKeyboardStatus() !== 'closed';
  const reportToOuterView = useContext(FieldFocusContext);
  const reportFocus = useCallback(
    (field: View | null) => {
      setFocusedField(field);
      reportToOuterView?.(field);
    },
    [reportToOuterView],
  );

  useEffect(() => {
    const content = contentRef.current;
    if (!isKeyboardOpen || !focusedField || !size || !content) return;
    const centerField = (): void =>
      focusedField.measureLayout(content, (_left, top, _width, height) =>
        scrollViewRef.current?.scrollTo({y: Math.max(0, top - (size.height - height) / 2)}),
      );
    centerField();
    // On iOS, the view reaches its final scroll range only at the end of the keyboard's animation.
    const subscription = Keyboard.addListener('keyboardDidShow', centerField);
    return () => subscription.remove();
  }, [isKeyboardOpen, focusedField, size, contentSize]);

  return (
    <ScrollView
      {...scrollViewProps}
      ref={scrollViewRef}
      contentContainerStyle={styles.container}
      onLayout={handleLayout}
      // Otherwise iOS drags content that fits, which cancels a tap that slips.
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={contentRef} collapsable={false} onLayout={handleContentLayout} style={contentContainerStyle}>
        <FieldFocusContext value={reportFocus}>{children}</FieldFocusContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1},
});
