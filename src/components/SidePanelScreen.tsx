import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import type {ToneColor} from '../theme/createColors';
import {spacing} from '../theme/layout';
import {Screen} from './Screen';
import {useScreenLayout} from './useScreenLayout';

interface Props {
  header: ReactNode;
  footer: ReactNode;
  /** Shown only in the side panel. Where `useHasSidePanel` is false, `children` must include it. */
  panelContent: ReactNode;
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
            {header}
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.panelContent}>
              {panelContent}
            </ScrollView>
            {footer}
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
  content: {flex: 1, gap: spacing.gap},
  contentBesidePanel: {paddingTop: spacing.gap},
});
