import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {layoutStyles} from '../../components/layoutStyles';
import {Touchable, type TouchableProps} from '../../components/Touchable';
import {radius, spacing} from '../../theme/layout';

interface Props extends Pick<TouchableProps, 'onPress' | 'style'> {
  label: string;
  detail: string;
}

/** Leads back to unsaved work. */
export function ResumeButton({label, detail, onPress, style}: Props): ReactElement {
  return (
    <Touchable
      accessibilityLabel={`${label}, ${detail}`}
      fill="break"
      onPress={onPress}
      style={[styles.button, style]}
    >
      <Icon name="progress-pencil" color="onFill" />
      <View style={layoutStyles.fill}>
        <AppText variant="titleSmall" color="onFill">
          {label}
        </AppText>
        <AppText variant="label" color="onFill" numberOfLines={1}>
          {detail}
        </AppText>
      </View>
      <Icon name="chevron-right" color="onFill" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.small,
    paddingHorizontal: spacing.margin,
    borderRadius: radius.card,
  },
});
