import type {ReactElement, ReactNode} from 'react';
import {Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle} from 'react-native';

import type {ColorName} from '../theme/createColors';
import {MIN_TOUCH_SIZE} from '../theme/layout';
import {useAppTheme} from '../theme/useAppTheme';
import {layoutStyles} from './layoutStyles';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  accessibilityLabel: string;
  onPress?: () => void;
  fill?: ColorName;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Returns the text color that is legible on `fill`. */
export function getContentColor(fill: ColorName | undefined): ColorName {
  return fill === undefined || ['background', 'card', 'control'].includes(fill) ? 'text' : 'onFill';
}

/** The base of every control: a required accessible name, the minimum touch size and press feedback. */
export function Touchable({
  fill,
  style,
  disabled,
  onPress,
  role = 'button',
  ...pressableProps
}: TouchableProps): ReactElement {
  const {colors} = useAppTheme();
  return (
    <Pressable
      {...pressableProps}
      role={role}
      disabled={disabled}
      onPress={() => void onPress?.()}
      style={({pressed}) => [
        styles.touchable,
        fill && {backgroundColor: colors[fill]},
        style,
        pressed && layoutStyles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  touchable: {minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE},
  disabled: {opacity: 0.38},
});
