import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme/layout';
import {Chip} from './Chip';

/** The last action of a ScreenHeader. Its margin aligns it with the screen's content. */
export function HistoryLink({onPress}: {onPress: () => void}): ReactElement {
  return (
    <View style={styles.link}>
      <Chip label="History" icon="history" onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  link: {marginRight: spacing.gap},
});
