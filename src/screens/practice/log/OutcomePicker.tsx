import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../../components/Button';
import {FieldError} from '../../../components/FieldError';
import {Row} from '../../../components/Row';
import {useScreenLayout} from '../../../components/useScreenLayout';
import {type Outcome, OUTCOMES} from '../../../domain/practice/practicePoint';
import {spacing} from '../../../theme/layout';
import {OUTCOME_STYLES} from '../outcomeStyles';

interface Props {
  value: Outcome | null;
  error?: string;
  onChange: (outcome: Outcome) => void;
}

export function OutcomePicker({value, error, onChange}: Props): ReactElement {
  const {isNarrow} = useScreenLayout();
  return (
    <View>
      <Row role="radiogroup" aria-label="Outcome" align="stretch" style={styles.options}>
        {OUTCOMES.map(outcome => {
          const {label, color} = OUTCOME_STYLES[outcome];
          const isSelected = outcome === value;
          return (
            <Button
              key={outcome}
              role="radio"
              aria-checked={isSelected}
              label={label}
              size={isNarrow ? 'medium' : 'large'}
              fill={isSelected ? color : 'control'}
              color={isSelected ? 'onFill' : color}
              onPress={() => onChange(outcome)}
              style={styles.option}
            />
          );
        })}
      </Row>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  options: {flexWrap: 'wrap'},
  option: {flexGrow: 1, minWidth: '30%', minHeight: 72, paddingHorizontal: spacing.tiny},
});
