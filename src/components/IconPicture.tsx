import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import type {ToneColor} from '../theme/createColors';
import {useAppTheme} from '../theme/useAppTheme';
import {Icon, type IconName} from './Icon';
import {layoutStyles} from './layoutStyles';

const SIZE = 168;
const DROPLETS = [
  {cx: 148, cy: 38, r: 11},
  {cx: 162, cy: 17, r: 4},
  {cx: 16, cy: 120, r: 8},
  {cx: 30, cy: 22, r: 5},
  {cx: 138, cy: 148, r: 6},
  {cx: 5, cy: 139, r: 3},
];

/** An icon on a paint hit, for empty and error states. */
export function IconPicture({icon, color = 'accent'}: {icon: IconName; color?: ToneColor}): ReactElement {
  const {colors} = useAppTheme();
  return (
    <View style={styles.picture}>
      <Svg width={SIZE} height={SIZE} style={layoutStyles.overlay}>
        <Circle cx={SIZE / 2} cy={SIZE / 2} r={68} fill={colors[color]} opacity={0.16} />
        <Circle cx={SIZE / 2} cy={SIZE / 2} r={52} fill={colors[color]} />
        {DROPLETS.map((droplet, index) => (
          <Circle key={index} {...droplet} fill={colors[color]} opacity={0.6} />
        ))}
      </Svg>
      <Icon name={icon} size={56} color="onFill" />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center'},
});
