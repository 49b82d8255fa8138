import type {ReactElement} from 'react';

import {layoutStyles} from '../../../components/layoutStyles';
import {Row} from '../../../components/Row';
import {TextField} from '../../../components/TextField';
import {TEAM_SIDES, type TeamSide} from '../../../domain/match/matchRecord';
import {DEFAULT_TEAM_NAMES, mapTeamNames, type MatchIndex} from '../../../domain/match/matchSetup';
import {MAX_NAME_LENGTH} from '../../../domain/text/names';
import {getTeamColor} from '../teamColors';
import type {SetupSectionProps} from './SetupSectionProps';

export function TeamNameFields({
  setup,
  onChange,
  matchIndex,
}: SetupSectionProps & {matchIndex: MatchIndex}): ReactElement {
  function changeName(editedTeam: TeamSide, text: string): void {
    onChange(
      mapTeamNames(setup, (name, index, team) => (index === matchIndex && team === editedTeam ? text : name)),
    );
  }

  return (
    <Row align="flex-start">
      {TEAM_SIDES.map(team => (
        <TextField
          key={team}
          label={setup.isSplitDeck ? `Match ${matchIndex + 1} · ${team}` : `Team ${team}`}
          labelColor={getTeamColor(team)}
          value={setup.teamNames[matchIndex][team]}
          placeholder={DEFAULT_TEAM_NAMES[matchIndex][team]}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
          onChangeText={text => changeName(team, text)}
          style={layoutStyles.fill}
        />
      ))}
    </Row>
  );
}
