import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ToneColor} from '../theme/createColors';
import {spacing} from '../theme/layout';
import {AppText} from './AppText';
import {FieldError} from './FieldError';
import {IconButton} from './IconButton';
import {Row} from './Row';
import {Touchable} from './Touchable';
import {useScreenLayout} from './useScreenLayout';

/** Fits the longest word of any label. With less room, the buttons wrap below the label. */
const MIN_LABEL_WIDTH = 86;

interface Props {
  label: string;
  labelColor?: ToneColor;
  valueText: string;
  error?: string;
  /** Leave a step handler undefined to disable its button. */
  onDecrease?: () => void;
  onIncrease?: () => void;
  onValuePress?: () => void;
}

/** A form row with a value between minus and plus buttons. */
export function Stepper({
  label,
  labelColor,
  valueText,
  error,
  onDecrease,
  onIncrease,
  onValuePress,
}: Props): ReactElement {
  const {fontScale} = useScreenLayout();
  const valueLabel = `${label}, ${valueText}`;
  const value = (
    <AppText variant="number" color={error ? 'error' : 'text'}>
      {valueText}
    </AppText>
  );
  return (
    <View style={styles.stepper}>
      <Row gap={0} justify="flex-end" style={styles.row}>
        <AppText
          color={labelColor}
          numberOfLines={2}
          style={[styles.label, {flexBasis: MIN_LABEL_WIDTH * fontScale}]}
        >
          {label}
        </AppText>
        <Row gap={0}>
          <IconButton
            icon="minus"
            fill="control"
            accessibilityLabel={`Decrease ${label}`}
            disabled={!onDecrease}
            onPress={onDecrease}
          />
          {onValuePress ? (
            <Touchable
              accessibilityLabel={valueLabel}
              accessibilityHint="Opens the number pad"
              onPress={onValuePress}
              style={styles.value}
            >
              {value}
            </Touchable>
          ) : (
            <View accessible aria-label={valueLabel} style={styles.value}>
              {value}
            </View>
          )}
          <IconButton
            icon="plus"
            fill="control"
            accessibilityLabel={`Increase ${label}`}
            disabled={!onIncrease}
            onPress={onIncrease}
          />
        </Row>
      </Row>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {paddingVertical: 5},
  row: {flexWrap: 'wrap'},
  label: {flexGrow: 1},
  value: {minWidth: 72, alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.tiny},
});
