import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {MAX_CONTENT_WIDTH, radius, spacing} from '../theme/layout';
import {useAppTheme} from '../theme/useAppTheme';
import {AppModal} from './AppModal';
import {AppText} from './AppText';
import {FormScrollView} from './FormScrollView';
import {IconButton} from './IconButton';
import {useKeyboardStatus} from './KeyboardFrame';
import {layoutStyles} from './layoutStyles';
import {Row} from './Row';
import {ScreenBar} from './ScreenBar';
import {useScreenLayout} from './useScreenLayout';

interface SheetProps {
  /** Called on a backdrop tap and on Android back. */
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * A modal bottom sheet, open while it is mounted. Its children render in Paper's portal, outside the navigator.
 * Keep the state of a text input in a child: state above the portal arrives one render late and moves the cursor.
 */
export function Sheet({onDismiss, children}: SheetProps): ReactElement {
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  const panelStyle = {
    backgroundColor: colors.background,
    borderColor: colors.outline,
    paddingBottom: Math.max(insets.bottom, spacing.margin),
  };
  return (
    <AppModal maxWidth={MAX_CONTENT_WIDTH} onDismiss={onDismiss} style={styles.wrapper}>
      <View role="dialog" style={[styles.panel, panelStyle]}>
        {children}
      </View>
    </AppModal>
  );
}

interface SheetContentProps {
  title: string;
  /** Shows a "Close" button. */
  onClose?: () => void;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function SheetContent({title, onClose, footer, children}: SheetContentProps): ReactElement {
  const {isLandscape} = useScreenLayout();
  // The footer stays, because a number pad has no return key.
  const isFooterBeside = useKeyboardStatus() === 'openCompact' && isLandscape;
  return (
    <>
      <ScreenBar>
        <Row style={styles.header}>
          <AppText role="heading" variant="title" numberOfLines={3} style={layoutStyles.fill}>
            {title}
          </AppText>
          {onClose && <IconButton icon="close" accessibilityLabel="Close" onPress={onClose} />}
        </Row>
      </ScreenBar>
      <View style={[layoutStyles.shrink, isFooterBeside && styles.columns]}>
        <FormScrollView
          style={isFooterBeside ? layoutStyles.halfColumn : styles.body}
          contentContainerStyle={styles.section}
        >
          {children}
        </FormScrollView>
        {footer ? (
          <View style={[styles.section, isFooterBeside ? styles.sideFooter : styles.footer]}>{footer}</View>
        ) : null}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  wrapper: {justifyContent: 'flex-end', marginBottom: 0, paddingTop: spacing.gap},
  panel: {
    flexShrink: 1,
    paddingTop: spacing.small,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: {
    minHeight: 56,
    paddingBottom: spacing.small,
    paddingLeft: spacing.margin,
    paddingRight: spacing.tiny,
  },
  body: {flexGrow: 0},
  columns: {flexDirection: 'row'},
  section: {gap: spacing.gap, paddingHorizontal: spacing.margin},
  footer: {paddingTop: spacing.margin},
  sideFooter: {width: '42%', paddingLeft: 0},
});
