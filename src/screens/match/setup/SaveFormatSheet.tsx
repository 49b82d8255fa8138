import type {ReactElement} from 'react';
import {v4 as createUuid} from 'uuid';

import {findFormatByName, validateFormatName} from '../../../domain/match/leagueFormats';
import type {LeagueFormat, MatchConfig} from '../../../domain/match/matchConfig';
import {reviseRecord} from '../../../domain/reviseRecord';
import {useServices} from '../../../services/ServicesContext';
import {NameSheet} from '../../common/NameSheet';

interface Props {
  config: MatchConfig;
  description: string;
  savedFormats: readonly LeagueFormat[];
  onSaved: (format: LeagueFormat) => void;
  onClose: () => void;
}

export function SaveFormatSheet({config, description, savedFormats, onSaved, onClose}: Props): ReactElement {
  const {matchSetupRepository, clock} = useServices();

  async function saveFormat(name: string): Promise<void> {
    const replacedFormat = findFormatByName(savedFormats, name);
    const nowMs = clock.getWallTimeMs();
    const format = replacedFormat
      ? reviseRecord(replacedFormat, {name, config}, nowMs)
      : {id: createUuid(), updatedAt: nowMs, name, config};
    await matchSetupRepository.saveFormat(format);
    onSaved(format);
  }

  return (
    <NameSheet
      title="Name this format"
      label="Format name"
      initialName=""
      hint={description}
      getSubmitLabel={name => (findFormatByName(savedFormats, name) ? 'Replace format' : 'Save format')}
      validateName={validateFormatName}
      onSubmit={saveFormat}
      onClose={onClose}
    />
  );
}
