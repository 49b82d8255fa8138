import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {radius, spacing} from '../theme/layout';
import {useAppTheme} from '../theme/useAppTheme';
import {MenuRow} from './MenuRow';

interface Props {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the touch target, which a gloved finger needs. */
export function SwitchRow({label, description, value, onChange}: Props): ReactElement {
  const {colors} = useAppTheme();
  const indicator = (
    <View
      style={[
        styles.track,
        value && styles.trackOn,
        {backgroundColor: value ? colors.accent : colors.outline},
      ]}
    >
      <View style={[styles.thumb, {backgroundColor: value ? colors.onFill : colors.secondaryText}]} />
    </View>
  );
  return (
    <MenuRow
      role="switch"
      aria-checked={value}
      label={label}
      description={description}
      trailing={indicator}
      onPress={() => onChange(!value)}
    />
  );
}

const styles = StyleSheet.create({
  track: {width: 52, padding: spacing.tiny, borderRadius: radius.pill},
  trackOn: {alignItems: 'flex-end'},
  thumb: {width: 23, height: 23, borderRadius: radius.pill},
});
