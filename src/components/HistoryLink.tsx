import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme/layout';
import {Chip} from './Chip';
import {IconButton} from './IconButton';
import {useScreenLayout} from './useScreenLayout';

/** The last action of a ScreenHeader. With a large font it is an icon, which leaves the width to the title. */
export function HistoryLink({onPress}: {onPress: () => void}): ReactElement {
  const {fontScale} = useScreenLayout();
  if (fontScale > 1) return <IconButton icon="history" accessibilityLabel="History" onPress={onPress} />;
  return (
    <View style={styles.link}>
      <Chip label="History" icon="history" onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  link: {marginRight: spacing.gap},
});
