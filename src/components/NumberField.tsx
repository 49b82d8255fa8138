import {type ReactElement, useState} from 'react';

import {getNextValue, getPreviousValue, type StepRules} from '../domain/stepping';
import {formatCountdown} from '../domain/time/duration';
import {NumberEntryForm, type NumberKind} from './NumberEntryForm';
import {Sheet} from './Sheet';
import {Stepper} from './Stepper';

interface BaseProps extends Omit<StepRules, 'canBeOff'> {
  label: string;
  /** A "duration" is in milliseconds and is typed as minutes and seconds. */
  kind: NumberKind;
  value: number | null;
  /** A typed value can lie outside `range`: the form validates it and passes the message. */
  error?: string;
}

type Props = BaseProps &
  (
    | {canBeOff: true; onChange: (value: number | null) => void}
    | {canBeOff?: false; onChange: (value: number) => void}
  );

/** A number that is changed with steppers, or tapped and typed. Null is shown as "Off". */
export function NumberField(props: Props): ReactElement {
  const {label, kind, value, error} = props;
  const [isTyping, setIsTyping] = useState(false);
  const formatValue = kind === 'duration' ? formatCountdown : String;

  function changeValue(nextValue: number | null): void {
    setIsTyping(false);
    if (props.canBeOff) {
      props.onChange(nextValue === 0 ? null : nextValue);
    } else if (nextValue !== null) {
      props.onChange(nextValue);
    }
  }

  function createStepHandler(nextValue: number | null): (() => void) | undefined {
    return nextValue === value ? undefined : () => changeValue(nextValue);
  }

  return (
    <>
      <Stepper
        label={label}
        valueText={value === null ? 'Off' : formatValue(value)}
        error={error}
        onDecrease={createStepHandler(getPreviousValue(value, props))}
        onIncrease={createStepHandler(getNextValue(value, props))}
        onValuePress={() => setIsTyping(true)}
      />
      {isTyping && (
        <Sheet onDismiss={() => setIsTyping(false)}>
          <NumberEntryForm
            label={label}
            kind={kind}
            hint={`From ${formatValue(props.range.min)} to ${formatValue(props.range.max)}`}
            initialValue={value}
            canBeOff={props.canBeOff}
            onSubmit={changeValue}
            onClose={() => setIsTyping(false)}
          />
        </Sheet>
      )}
    </>
  );
}
