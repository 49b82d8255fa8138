import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ToneColor} from '../theme/createColors';
import {spacing} from '../theme/layout';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {layoutStyles} from './layoutStyles';
import {Touchable, type TouchableProps} from './Touchable';

interface Props extends Pick<TouchableProps, 'onPress' | 'role' | 'aria-checked' | 'disabled'> {
  label: string;
  description?: string;
  icon?: IconName;
  color?: ToneColor;
  /** Defaults to a chevron. Pass null for none. */
  trailing?: ReactNode;
}

/** A tappable row of a FormCard. */
export function MenuRow({
  label,
  description,
  icon,
  color,
  trailing = <Icon name="chevron-right" color="secondaryText" />,
  ...touchableProps
}: Props): ReactElement {
  return (
    <Touchable
      {...touchableProps}
      accessibilityLabel={label}
      accessibilityHint={description}
      style={styles.row}
    >
      {icon && <Icon name={icon} color={color ?? 'accent'} />}
      <View style={layoutStyles.fill}>
        <AppText color={color}>{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {description}
          </AppText>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.small,
  },
});
