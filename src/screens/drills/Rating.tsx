import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {FieldError} from '../../components/FieldError';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/Row';
import {Touchable} from '../../components/Touchable';
import {MAX_RATING} from '../../domain/drill/drillSession';
import {formatCount} from '../../domain/text/numbers';
import {CLOCK_CONTROL_SIZE, radius} from '../../theme/layout';

const RATINGS = Array.from({length: MAX_RATING}, (_, index) => index + 1);

function Star({isFilled, size}: {isFilled: boolean; size: number}): ReactElement {
  return (
    <Icon
      name={isFilled ? 'star' : 'star-outline'}
      color={isFilled ? 'accent' : 'secondaryText'}
      size={size}
    />
  );
}

export function RatingStars({value}: {value: number}): ReactElement {
  return (
    <Row gap={0}>
      {RATINGS.map(rating => (
        <Star key={rating} isFilled={rating <= value} size={14} />
      ))}
    </Row>
  );
}

interface PickerProps {
  value: number | null;
  error?: string;
  onChange: (rating: number) => void;
}

export function RatingPicker({value, error, onChange}: PickerProps): ReactElement {
  return (
    <View>
      <Row role="radiogroup" aria-label="Rating">
        {RATINGS.map(rating => (
          <Touchable
            key={rating}
            role="radio"
            aria-checked={rating === value}
            accessibilityLabel={formatCount(rating, 'star')}
            fill="control"
            onPress={() => onChange(rating)}
            style={styles.option}
          >
            <Star isFilled={rating <= (value ?? 0)} size={32} />
          </Touchable>
        ))}
      </Row>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    minHeight: CLOCK_CONTROL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
