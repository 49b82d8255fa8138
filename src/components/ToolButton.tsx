import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {CLOCK_CONTROL_SIZE, radius, spacing} from '../theme/layout';
import {AppText} from './AppText';
import type {ButtonProps} from './Button';
import {Icon, type IconName} from './Icon';
import {getContentColor, Touchable} from './Touchable';

export interface ToolButtonProps extends Omit<ButtonProps, 'size'> {
  icon: IconName;
  /** A second line under the label. */
  detail?: string;
}

/** An icon above a short label. Tool buttons share the width of their row. */
export function ToolButton({
  label,
  accessibilityLabel = label,
  icon,
  detail,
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
      <AppText
        variant="label"
        color={color}
        isCentered
        numberOfLines={2}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {detail === undefined ? label : `${label}\n${detail}`}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: CLOCK_CONTROL_SIZE,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.tiny,
    borderRadius: radius.control,
  },
  label: {lineHeight: 16},
});
