import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ToneColor} from '../theme/createColors';
import {spacing} from '../theme/layout';
import {FormScrollView} from './FormScrollView';
import {Screen} from './Screen';
import {ScreenBar} from './ScreenBar';
import {useScreenLayout} from './useScreenLayout';

interface Props {
  header: ReactNode;
  footer: ReactNode;
  /** Shown only in the side panel. Where `useHasSidePanel` is false, `children` must include it. */
  panelContent?: ReactNode;
  backdropColor?: ToneColor;
  children: ReactNode;
}

export function useHasSidePanel(): boolean {
  const {isLandscape, isShort} = useScreenLayout();
  return isLandscape && isShort;
}

/** A screen for a list. On a phone in landscape, the header and footer move beside it, so that it has the full height. */
export function SidePanelScreen({
  header,
  footer,
  panelContent,
  backdropColor,
  children,
}: Props): ReactElement {
  const hasSidePanel = useHasSidePanel();
  return (
    <Screen
      isScrollable={false}
      isFullWidth={hasSidePanel}
      backdropColor={backdropColor}
      header={!hasSidePanel && header}
      footer={!hasSidePanel && footer}
    >
      <View style={styles.columns}>
        {hasSidePanel && (
          <View style={styles.panel}>
            <ScreenBar>{header}</ScreenBar>
            <FormScrollView contentContainerStyle={styles.panelContent}>{panelContent}</FormScrollView>
            <ScreenBar style={styles.footer}>{footer}</ScreenBar>
          </View>
        )}
        <View style={[styles.content, hasSidePanel && styles.contentBesidePanel]}>{children}</View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: {flex: 1, flexDirection: 'row', gap: spacing.margin},
  // The padding keeps the header's buttons, which overhang the margins, within the panel's bounds.
  panel: {width: 312, maxWidth: '50%', marginHorizontal: -spacing.gap, paddingHorizontal: spacing.gap},
  panelContent: {gap: spacing.gap, paddingBottom: spacing.gap},
  footer: {gap: spacing.gap},
  content: {flex: 1, gap: spacing.gap},
  contentBesidePanel: {paddingTop: spacing.gap},
});
