import type {ReactElement} from 'react';

import {FormCard} from '../../../components/FormCard';
import {NumberField} from '../../../components/NumberField';
import {
  COUNT_RANGE,
  DURATION_RANGE_MS,
  type MatchConfig,
  type MatchMode,
} from '../../../domain/match/matchConfig';
import {MODE_LABELS} from '../../../domain/match/matchLabels';
import {MODE_TRAITS} from '../../../domain/match/matchModes';
import {MINUTE_MS, SECOND_MS} from '../../../domain/time/duration';
import {bindConfigField, type SetupSectionProps} from './SetupSectionProps';

/** The fields that each mode has besides its length. */
const MODE_FIELDS: Record<MatchMode, (keyof MatchConfig)[]> = {
  xball: ['pointBreakMs', 'halftimeMs', 'raceTo'],
  multi: ['roundCount', 'pointBreakMs'],
  duel: [],
  biggame: ['pointBreakMs'],
  pvp: ['roundCount', 'pointBreakMs'],
};

export const DURATION_FIELD = {kind: 'duration', range: DURATION_RANGE_MS, step: 15 * SECOND_MS} as const;
export const COUNT_FIELD = {kind: 'count', range: COUNT_RANGE} as const;

export function TimingFields(props: SetupSectionProps): ReactElement {
  const {mode} = props.setup;
  const {clockNoun, pointNoun} = MODE_LABELS[mode];
  const fields = MODE_FIELDS[mode];
  const lengthStepMs = MODE_TRAITS[mode].resetsClockEachPoint ? 30 * SECOND_MS : MINUTE_MS;
  return (
    <FormCard>
      <NumberField
        label={`${clockNoun} length`}
        {...DURATION_FIELD}
        step={lengthStepMs}
        {...bindConfigField(props, 'gameMs')}
      />
      {fields.includes('roundCount') && (
        <NumberField label={`${pointNoun}s`} {...COUNT_FIELD} {...bindConfigField(props, 'roundCount')} />
      )}
      {fields.includes('pointBreakMs') && (
        <NumberField
          label={`${pointNoun} break`}
          canBeOff
          {...DURATION_FIELD}
          {...bindConfigField(props, 'pointBreakMs')}
        />
      )}
      {fields.includes('halftimeMs') && (
        <NumberField
          label="Halftime"
          canBeOff
          {...DURATION_FIELD}
          {...bindConfigField(props, 'halftimeMs')}
        />
      )}
      {fields.includes('raceTo') && (
        <NumberField label="Race to" canBeOff {...COUNT_FIELD} {...bindConfigField(props, 'raceTo')} />
      )}
    </FormCard>
  );
}
