import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {MAX_CONTENT_WIDTH, radius, spacing} from '../theme/layout';
import {useAppTheme} from '../theme/useAppTheme';
import {AppModal} from './AppModal';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {layoutStyles} from './layoutStyles';
import {Row} from './Row';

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
  return (
    <>
      <Row style={styles.header}>
        <AppText role="heading" variant="title" numberOfLines={3} style={layoutStyles.fill}>
          {title}
        </AppText>
        {onClose && <IconButton icon="close" accessibilityLabel="Close" onPress={onClose} />}
      </Row>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.body}
        contentContainerStyle={styles.section}
      >
        {children}
      </ScrollView>
      {footer ? <View style={[styles.section, styles.footer]}>{footer}</View> : null}
    </>
  );
}

const styles = StyleSheet.create({
  wrapper: {justifyContent: 'flex-end', marginBottom: 0, paddingTop: spacing.gap},
  panel: {
    flexShrink: 1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: {
    minHeight: 64,
    paddingVertical: spacing.small,
    paddingLeft: spacing.margin,
    paddingRight: spacing.tiny,
  },
  body: {flexGrow: 0},
  section: {gap: spacing.gap, paddingHorizontal: spacing.margin},
  footer: {paddingTop: spacing.margin},
});
