import type {MatchConfig} from '../../../domain/match/matchConfig';
import {type MatchSetup, validateMatchConfig} from '../../../domain/match/matchSetup';

export interface SetupSectionProps {
  setup: MatchSetup;
  onChange: (setup: MatchSetup) => void;
}

interface FieldProps<Value> {
  value: Value;
  error: string | undefined;
  onChange: (value: Value) => void;
}

/** Connects a form field to one property of the setup's configuration. */
export function bindConfigField<Key extends keyof MatchConfig>(
  {setup, onChange}: SetupSectionProps,
  key: Key,
): FieldProps<MatchConfig[Key]> {
  return {
    value: setup.config[key],
    error: validateMatchConfig(setup.config)[key],
    onChange: value => onChange({...setup, config: {...setup.config, [key]: value}}),
  };
}
