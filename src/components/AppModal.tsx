import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import {type StyleProp, StyleSheet, useWindowDimensions, View, type ViewStyle} from 'react-native';
import {Modal, Portal} from 'react-native-paper';

import {layoutStyles} from './layoutStyles';

/** Registers an open modal, and returns the function that unregisters it. */
const ModalRegistryContext = createContext<(() => () => void) | null>(null);

/** Renders modals above `children`, and hides `children` from screen readers meanwhile, which Paper does not. */
export function ModalHost({children}: {children: ReactNode}): ReactElement {
  const [modalCount, setModalCount] = useState(0);
  const registerModal = useCallback(() => {
    setModalCount(count => count + 1);
    return () => setModalCount(count => count - 1);
  }, []);
  const isCovered = modalCount > 0;

  return (
    <ModalRegistryContext value={registerModal}>
      <View style={layoutStyles.fill}>
        <Portal.Host>
          <View
            collapsable={false}
            accessibilityElementsHidden={isCovered}
            importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
            style={layoutStyles.fill}
          >
            {children}
          </View>
        </Portal.Host>
      </View>
    </ModalRegistryContext>
  );
}

interface Props {
  maxWidth: number;
  /** Called on Android back and, unless `ignoresBackdropTap` is set, on a backdrop tap. */
  onDismiss: () => void;
  ignoresBackdropTap?: boolean;
  /** Positions the content in the window. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of sheets and dialogs. It is open while it is mounted. */
export function AppModal({maxWidth, onDismiss, ignoresBackdropTap, style, children}: Props): ReactElement {
  const registerModal = useContext(ModalRegistryContext);
  // On iOS, Paper applies a `maxWidth` style to an inner view, which is then not centered.
  const width = Math.min(useWindowDimensions().width, maxWidth);
  useEffect(() => registerModal?.(), [registerModal]);

  return (
    <Portal>
      <Modal
        visible
        dismissable={!ignoresBackdropTap}
        dismissableBackButton
        onDismiss={onDismiss}
        style={style}
        contentContainerStyle={[styles.surface, {width}]}
      >
        {children}
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  surface: {alignSelf: 'center', maxHeight: '100%'},
});
