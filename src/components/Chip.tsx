import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {radius, spacing} from '../theme/layout';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {layoutStyles} from './layoutStyles';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  accessibilityLabel?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  accessibilityLabel = label,
  icon,
  trailingIcon,
  isSelected,
  disabled,
  onPress,
}: Props): ReactElement {
  const color = isSelected ? 'onFill' : 'text';
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-selected={isSelected}
      disabled={disabled}
      fill={isSelected ? 'text' : 'control'}
      onPress={onPress}
      style={styles.chip}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="bodyStrong" color={color} numberOfLines={1} style={layoutStyles.shrink}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.margin,
    borderRadius: radius.pill,
  },
});
