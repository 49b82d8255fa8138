import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {CLOCK_CONTROL_SIZE, radius, spacing} from '../theme/layout';
import {AppText} from './AppText';
import type {ButtonProps} from './Button';
import {Icon, type IconName} from './Icon';
import {getContentColor, Touchable} from './Touchable';

export interface ToolButtonProps extends Omit<ButtonProps, 'size'> {
  icon: IconName;
}

/** An icon above a short label. Tool buttons share the width of their row. */
export function ToolButton({
  label,
  accessibilityLabel = label,
  icon,
  fill = 'control',
  color = getContentColor(fill),
  style,
  ...touchableProps
}: ToolButtonProps): ReactElement {
  return (
    <Touchable
      {...touchableProps}
      accessibilityLabel={accessibilityLabel}
      fill={fill}
      style={[styles.button, style]}
    >
      <Icon name={icon} color={color} />
      <AppText variant="label" color={color} isCentered numberOfLines={2} adjustsFontSizeToFit>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: CLOCK_CONTROL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.tiny,
    borderRadius: radius.control,
  },
});
