import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ColorName} from '../theme/createColors';
import {spacing} from '../theme/layout';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {layoutStyles} from './layoutStyles';
import {Row} from './Row';

interface Props {
  title: string;
  subtitle?: string;
  onBack: () => void;
  /** Icon buttons at the right edge. */
  actions?: ReactNode;
  /** Overrides the text colors on a filled screen. */
  color?: ColorName;
}

export function ScreenHeader({title, subtitle, onBack, actions, color}: Props): ReactElement {
  return (
    <Row gap={0} style={styles.header}>
      <IconButton icon="arrow-left" accessibilityLabel="Back" color={color} onPress={onBack} />
      <View style={[layoutStyles.fill, !actions && styles.lastItem]}>
        <AppText role="heading" variant="title" color={color} numberOfLines={1}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color={color ?? 'secondaryText'} numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the icons, not their touch areas, with the screen margins.
  header: {minHeight: 60, paddingBottom: spacing.tiny, marginHorizontal: -spacing.gap},
  lastItem: {paddingRight: spacing.gap},
});
