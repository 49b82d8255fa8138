import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {spacing} from '../theme/layout';
import {AppText} from './AppText';
import {useScreenLayout} from './useScreenLayout';

interface Props {
  picture: ReactNode;
  title: string;
  message: string;
}

/** Fills the content area of a screen. The first action belongs in the screen's footer. */
export function EmptyState({picture, title, message}: Props): ReactElement {
  const {isLandscape, isShort} = useScreenLayout();
  return (
    <ScrollView contentContainerStyle={[styles.content, isLandscape && isShort && styles.landscapeContent]}>
      <View aria-hidden>{picture}</View>
      <View style={styles.text}>
        <AppText role="heading" variant="headline" isCentered>
          {title}
        </AppText>
        <AppText color="secondaryText" isCentered style={styles.message}>
          {message}
        </AppText>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.section,
    paddingVertical: spacing.margin,
  },
  landscapeContent: {flexDirection: 'row', paddingVertical: 0},
  text: {flexShrink: 1, alignItems: 'center', gap: spacing.small},
  message: {maxWidth: 320},
});
