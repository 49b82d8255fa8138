import type {ReactElement} from 'react';

import {Button} from '../../../components/Button';
import {layoutStyles} from '../../../components/layoutStyles';
import {Row} from '../../../components/Row';
import {formatMatchTitle} from '../../../domain/match/matchLabels';
import {isMatchConfigValid, loadDefaults} from '../../../domain/match/matchSetup';
import {useServices} from '../../../services/ServicesContext';
import {useSave} from '../../common/useSave';
import type {SetupSectionProps} from './SetupSectionProps';

export function DefaultsButtons({setup, onChange}: SetupSectionProps): ReactElement {
  const {matchSetupRepository, noticeStore, clock} = useServices();
  const {mode, ruleSet, config} = setup;

  const saveDefaults = useSave(async () => {
    await matchSetupRepository.savePreset({
      mode,
      ruleSet,
      defaults: config,
      updatedAt: clock.getWallTimeMs(),
    });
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
