import type {DrillConfig, DrillConfigErrors} from '../../../domain/drill/drillPreset';

export interface DrillFieldProps {
  config: DrillConfig;
  errors: DrillConfigErrors;
  onChange: (changes: Partial<DrillConfig>) => void;
}
