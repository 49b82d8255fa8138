import type {ReactElement} from 'react';

import {FormCard} from '../../../components/FormCard';
import {NumberField} from '../../../components/NumberField';
import {REST_RANGE_S, ROUND_RANGE, WORK_RANGE_S} from '../../../domain/drill/drillPreset';
import type {Range} from '../../../domain/range';
import {SECOND_MS} from '../../../domain/time/duration';
import type {DrillFieldProps} from './DrillFieldProps';

const STEP_MS = 5 * SECOND_MS;

function toMilliseconds({min, max}: Range): Range {
  return {min: min * SECOND_MS, max: max * SECOND_MS};
}

export function IntervalFields({config, errors, onChange}: DrillFieldProps): ReactElement {
  return (
    <FormCard>
      <NumberField
        label="Work"
        kind="duration"
        range={toMilliseconds(WORK_RANGE_S)}
        step={STEP_MS}
        value={config.workS * SECOND_MS}
        error={errors.workS}
        onChange={(workMs: number) => onChange({workS: workMs / SECOND_MS})}
      />
      <NumberField
        label="Rest"
        kind="duration"
        canBeOff
        range={toMilliseconds(REST_RANGE_S)}
        step={STEP_MS}
        value={config.restS === 0 ? null : config.restS * SECOND_MS}
        error={errors.restS}
        onChange={restMs => onChange({restS: (restMs ?? 0) / SECOND_MS})}
      />
      <NumberField
        label="Rounds"
        kind="count"
        range={ROUND_RANGE}
        value={config.rounds}
        error={errors.rounds}
        onChange={(rounds: number) => onChange({rounds})}
      />
    </FormCard>
  );
}
