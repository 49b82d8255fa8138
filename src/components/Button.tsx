import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import type {ColorName} from '../theme/createColors';
import {CLOCK_CONTROL_SIZE, MIN_TOUCH_SIZE, radius, spacing} from '../theme/layout';
import {FittedLabel} from './FittedLabel';
import {Icon, type IconName} from './Icon';
import {getContentColor, Touchable, type TouchableProps} from './Touchable';
import {useScreenLayout} from './useScreenLayout';

/** With larger text, the label needs the icon's width. */
const MAX_ICON_FONT_SCALE = 1.5;

const SIZES = {
  small: {minHeight: MIN_TOUCH_SIZE, fontSize: 17, lineHeight: 21},
  medium: {minHeight: CLOCK_CONTROL_SIZE, fontSize: 20, lineHeight: 24},
  large: {minHeight: 64, fontSize: 24, lineHeight: 29},
};

export interface ButtonProps extends Omit<TouchableProps, 'accessibilityLabel' | 'children'> {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  icon?: IconName;
  /** Defaults to the color that is legible on `fill`. */
  color?: ColorName;
  size?: keyof typeof SIZES;
  /** Defaults to 2. */
  maxLineCount?: number;
}

/** `fill="accent"` marks a screen's primary action. */
export function Button({
  label,
  icon,
  fill = 'control',
  color = getContentColor(fill),
  size = 'medium',
  maxLineCount,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const {fontScale} = useScreenLayout();
  const {minHeight, ...font} = SIZES[size];
  return (
    <Touchable
      {...touchableProps}
      accessibilityLabel={touchableProps.accessibilityLabel ?? label}
      fill={fill}
      style={[styles.button, {minHeight}, style]}
    >
      {icon && fontScale <= MAX_ICON_FONT_SCALE && (
        <Icon name={icon} color={color} size={font.fontSize + 2} />
      )}
      <FittedLabel variant="button" color={color} maxLineCount={maxLineCount} style={[styles.label, font]}>
        {label}
      </FittedLabel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.tiny,
    borderRadius: radius.button,
  },
  label: {flexShrink: 1},
});
