import {type ReactElement, useEffect} from 'react';

import {FormCard} from '../../../components/FormCard';
import {Icon, type IconName} from '../../../components/Icon';
import {MenuRow} from '../../../components/MenuRow';
import {NumberField} from '../../../components/NumberField';
import {Row} from '../../../components/Row';
import {SectionHeader} from '../../../components/SectionHeader';
import {SwitchRow} from '../../../components/SwitchRow';
import {ToolButton} from '../../../components/ToolButton';
import {listSoundPreviewCues, listTempoPreviewCues} from '../../../domain/drill/drillCues';
import {BPM_RANGE, DRILL_CUES, type DrillCue} from '../../../domain/drill/drillPreset';
import {useServices} from '../../../services/ServicesContext';
import type {DrillFieldProps} from './DrillFieldProps';

const DEFAULT_BPM = 90;
const BPM_STEP = 5;
const CUE_BUTTONS: Record<DrillCue, {label: string; icon: IconName}> = {
  horn: {label: 'Horn', icon: 'air-horn'},
  whistle: {label: 'Whistle', icon: 'whistle'},
  bell: {label: 'Bell', icon: 'bell'},
  buzzer: {label: 'Buzzer', icon: 'alarm-light'},
};

export function SoundFields({config: {cue, bpm}, errors, onChange}: DrillFieldProps): ReactElement {
  const {cuePreview} = useServices();
  useEffect(() => () => cuePreview.stopCues(), [cuePreview]);

  function selectCue(selectedCue: DrillCue): void {
    onChange({cue: selectedCue});
    cuePreview.playCues(listSoundPreviewCues(selectedCue));
  }

  return (
    <>
      <SectionHeader title="Cue sound" detail="Tap to hear it" />
      <Row role="radiogroup" aria-label="Cue sound" align="stretch">
        {DRILL_CUES.map(option => (
          <ToolButton
            key={option}
            {...CUE_BUTTONS[option]}
            role="radio"
            aria-checked={option === cue}
            fill={option === cue ? 'text' : 'control'}
            onPress={() => selectCue(option)}
          />
        ))}
      </Row>
      <FormCard>
        <SwitchRow
          label="Metronome"
          description="Clicks during work"
          value={bpm !== null}
          onChange={isOn => onChange({bpm: isOn ? DEFAULT_BPM : null})}
        />
        {bpm !== null && (
          <NumberField
            label="Tempo (BPM)"
            kind="count"
            range={BPM_RANGE}
            step={BPM_STEP}
            value={bpm}
            error={errors.bpm}
            onChange={(nextBpm: number) => onChange({bpm: nextBpm})}
          />
        )}
        {bpm !== null && (
          <MenuRow
            label="Hear the tempo"
            trailing={<Icon name="play-circle" size={32} color="accent" />}
            disabled={errors.bpm !== undefined}
            onPress={() => cuePreview.playCues(listTempoPreviewCues(bpm))}
          />
        )}
      </FormCard>
    </>
  );
}
