import {createContext, type ReactElement, type ReactNode, useContext} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';

import {layoutStyles} from './layoutStyles';
import {useMeasuredSize} from './useMeasuredSize';
import {useScreenLayout} from './useScreenLayout';

/** The height of a header, one text field and a footer at font scale 1. */
const MIN_FORM_HEIGHT = 280;

/** "openCompact" is an open keyboard that leaves less than MIN_FORM_HEIGHT, as on a phone in landscape. */
type KeyboardStatus = 'closed' | 'open' | 'openCompact';

const KeyboardStatusContext = createContext<KeyboardStatus>('closed');

export function useKeyboardStatus(): KeyboardStatus {
  return useContext(KeyboardStatusContext);
}

/** Fills the part of the window above the keyboard. One frame serves all screens and sheets. */
export function KeyboardFrame({children}: {children: ReactNode}): ReactElement {
  const {fontScale} = useScreenLayout();
  const [windowSize, handleWindowLayout] = useMeasuredSize();
  const [visibleSize, handleVisibleLayout] = useMeasuredSize();

  function getStatus(): KeyboardStatus {
    if (!windowSize || !visibleSize || windowSize.height - visibleSize.height < 1) return 'closed';
    return visibleSize.height < MIN_FORM_HEIGHT * fontScale ? 'openCompact' : 'open';
  }

  return (
    <View onLayout={handleWindowLayout} style={layoutStyles.fill}>
      <KeyboardAvoidingView testID="keyboard-avoiding-view" behavior="padding" style={layoutStyles.fill}>
        <View onLayout={handleVisibleLayout} style={layoutStyles.fill}>
          <KeyboardStatusContext value={getStatus()}>{children}</KeyboardStatusContext>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
