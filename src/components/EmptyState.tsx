import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {spacing} from '../theme/layout';
import {AppText} from './AppText';

interface Props {
  picture: ReactNode;
  title: string;
  message: string;
}

/** Fills the content area of a screen. The first action belongs in the screen's footer. */
export function EmptyState({picture, title, message}: Props): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View aria-hidden style={styles.picture}>
        {picture}
      </View>
      <AppText role="heading" variant="headline" isCentered>
        {title}
      </AppText>
      <AppText color="secondaryText" isCentered style={styles.message}>
        {message}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingVertical: spacing.margin,
  },
  picture: {marginBottom: spacing.margin},
  message: {maxWidth: 320},
});
