import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {MIN_TOUCH_SIZE, radius, spacing} from '../theme/layout';
import type {ButtonProps} from './Button';
import {FittedLabel} from './FittedLabel';
import {Icon, type IconName} from './Icon';
import {getContentColor, Touchable} from './Touchable';

export interface ToolButtonProps extends Omit<ButtonProps, 'size' | 'maxLineCount'> {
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
      <FittedLabel variant="label" color={color} style={styles.label}>
        {detail === undefined ? label : `${label}\n${detail}`}
      </FittedLabel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_TOUCH_SIZE,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.tiny,
    borderRadius: radius.control,
  },
  label: {lineHeight: 16},
});
