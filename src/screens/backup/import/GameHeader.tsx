import {observer} from 'mobx-react-lite';

import {FormCard} from '../../../components/FormCard';
import {SectionHeader} from '../../../components/SectionHeader';
import {SwitchRow} from '../../../components/SwitchRow';
import type {GameConflicts} from '../../../domain/backup/mergeBackup';
import type {ImportPreview} from '../../../stores/backup/ImportPreview';

interface Props {
  preview: ImportPreview;
  game: GameConflicts;
}

export const GameHeader = observer(function GameHeader({preview, game}: Props) {
  const {separableGameId} = game;
  return (
    <>
      <SectionHeader
        title={game.title}
        detail={preview.backup.kind === 'all' ? game.event.name : undefined}
      />
      {separableGameId !== null && (
        <FormCard>
          <SwitchRow
            label="Two different games"
            description="Only the name is the same: keep both"
            value={preview.isGameSeparate(game)}
            onChange={isSeparate => preview.setGameSeparate(separableGameId, isSeparate)}
          />
        </FormCard>
      )}
    </>
  );
});
