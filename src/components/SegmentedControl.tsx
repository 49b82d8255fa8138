import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ToneColor} from '../theme/createColors';
import {radius, spacing} from '../theme/layout';
import {useAppTheme} from '../theme/useAppTheme';
import {FittedLabel} from './FittedLabel';
import {Touchable} from './Touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  /** Fill of the segment while it is selected. */
  fill?: ToneColor;
}

interface Props<Value> {
  accessibilityLabel: string;
  options: readonly SegmentOption<Value>[];
  /** Null selects no segment. */
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const {colors} = useAppTheme();
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, {backgroundColor: colors.control}]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={option.label}
            onPress={() => !isSelected && onChange(option.value)}
            style={styles.segment}
          >
            <View
              style={[
                styles.thumb,
                {backgroundColor: colors[isSelected ? (option.fill ?? 'text') : 'control']},
              ]}
            >
              <FittedLabel
                maxLineCount={1}
                variant="bodyStrong"
                color={isSelected ? 'onFill' : 'secondaryText'}
              >
                {option.label}
              </FittedLabel>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', borderRadius: radius.control},
  segment: {flex: 1, padding: spacing.tiny},
  thumb: {flexGrow: 1, justifyContent: 'center', borderRadius: radius.small},
});
