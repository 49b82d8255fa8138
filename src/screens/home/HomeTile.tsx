import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {TouchableCard} from '../../components/Card';
import {Icon, type IconName} from '../../components/Icon';
import {Row} from '../../components/Row';
import {spacing} from '../../theme/layout';

interface Props {
  title: string;
  icon: IconName;
  /** A small chart. It gets the width beside the icon and a height of 36. */
  picture?: ReactNode;
  /** The emphasized start of the caption, such as "64%". */
  figure?: string;
  caption: string;
  onPress: () => void;
}

/** A half-width tile of the Home screen. */
export function HomeTile({title, icon, picture, figure, caption, onPress}: Props): ReactElement {
  return (
    <TouchableCard
      accessibilityLabel={title}
      accessibilityHint={[figure, caption].join(' ').trim()}
      onPress={onPress}
      style={styles.tile}
    >
      <Row align="flex-start" gap={spacing.section}>
        <Icon name={icon} size={28} color="accent" />
        <View style={styles.picture}>{picture}</View>
      </Row>
      <View>
        <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {figure !== undefined && <AppText variant="label" style={styles.figure}>{`${figure} `}</AppText>}
          {caption}
        </AppText>
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  tile: {flex: 1, minHeight: 136, justifyContent: 'space-between', gap: spacing.gap},
  picture: {flex: 1, height: 36},
  figure: {fontSize: 14, lineHeight: 19},
});
