import type {ReactElement} from 'react';

import {Button} from '../../../components/Button';
import {layoutStyles} from '../../../components/layoutStyles';
import {Row} from '../../../components/Row';
import {getPresetId, type RuleSetPreset} from '../../../domain/match/matchConfig';
import {formatMatchTitle} from '../../../domain/match/matchLabels';
import {isMatchConfigValid, loadDefaults} from '../../../domain/match/matchSetup';
import {reviseRecord} from '../../../domain/reviseRecord';
import {useServices} from '../../../services/ServicesContext';
import {useSave} from '../../common/useSave';
import type {SetupSectionProps} from './SetupSectionProps';

interface Props extends SetupSectionProps {
  presets: readonly RuleSetPreset[];
}

export function DefaultsButtons({setup, onChange, presets}: Props): ReactElement {
  const {matchSetupRepository, noticeStore, clock} = useServices();
  const {mode, ruleSet, config} = setup;

  const saveDefaults = useSave(async () => {
    const storedPreset = presets.find(({id}) => id === getPresetId(setup));
    const nowMs = clock.getWallTimeMs();
    const preset = {mode, ruleSet, defaults: config};
    await matchSetupRepository.savePreset(
      storedPreset ? reviseRecord(storedPreset, preset, nowMs) : {...preset, updatedAt: nowMs},
    );
    noticeStore.showNotice(`Saved as the default for ${formatMatchTitle(setup)}`);
  });

  const restoreDefaults = useSave(async () => {
    await matchSetupRepository.deletePreset(setup);
    onChange(loadDefaults(setup, []));
    noticeStore.showNotice(`Defaults restored for ${formatMatchTitle(setup)}`);
  });

  return (
    <Row align="stretch">
      <Button
        label="Save as default"
        size="small"
        disabled={!isMatchConfigValid(config)}
        onPress={saveDefaults}
        style={layoutStyles.fill}
      />
      <Button label="Restore Defaults" size="small" onPress={restoreDefaults} style={layoutStyles.fill} />
    </Row>
  );
}
