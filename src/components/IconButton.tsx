import {memo} from 'react';
import {StyleSheet} from 'react-native';

import type {ColorName} from '../theme/createColors';
import {radius} from '../theme/layout';
import {Icon, type IconName} from './Icon';
import {getContentColor, Touchable, type TouchableProps} from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  color?: ColorName;
}

export const IconButton = memo(function IconButton({icon, color, style, ...touchableProps}: Props) {
  return (
    <Touchable {...touchableProps} style={[styles.button, style]}>
      <Icon name={icon} color={color ?? getContentColor(touchableProps.fill)} size={26} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center', borderRadius: radius.control},
});
