import {type ReactElement, useEffect, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {v4 as createUuid} from 'uuid';

import {Button} from '../../../components/Button';
import {Chip} from '../../../components/Chip';
import {Sheet, SheetContent} from '../../../components/Sheet';
import {TextField} from '../../../components/TextField';
import {findTeamByName, proposeGameLabel} from '../../../domain/scouting/eventEdits';
import type {Team} from '../../../domain/scouting/scoutingEvent';
import {MAX_NAME_LENGTH, normalizeName} from '../../../domain/text/names';
import {useServices} from '../../../services/ServicesContext';
import {spacing} from '../../../theme/layout';
import {useSave} from '../../common/useSave';
import {useSheetDiscardGuard} from '../../common/useSheetDiscardGuard';
import type {EventSheetProps} from './EventSheetProps';

interface Props extends EventSheetProps {
  initialTeam?: Team;
  onAdded: (gameId: string) => void | Promise<void>;
}

export function AddGameSheet(props: Props): ReactElement {
  const {setEdited, requestClose} = useSheetDiscardGuard(props.onClose);
  return (
    <Sheet onDismiss={requestClose}>
      <GameForm {...props} onEditedChange={setEdited} onRequestClose={requestClose} />
    </Sheet>
  );
}

interface FormProps extends Props {
  onEditedChange: (isEdited: boolean) => void;
  onRequestClose: () => void;
}

/** The opponent's name selects that team, or creates it. */
function GameForm({
  overview: {event, teams, games},
  initialTeam,
  onAdded,
  onClose,
  onEditedChange,
  onRequestClose,
}: FormProps): ReactElement {
  const {eventRepository, clock} = useServices();
  const [teamName, setTeamName] = useState(initialTeam?.name ?? '');
  const [label, setLabel] = useState('');
  const [hasRejectedSubmit, setHasRejectedSubmit] = useState(false);
  const existingTeam = findTeamByName(teams, teamName);
  const teamGames = games.filter(game => game.teamId === existingTeam?.id);
  const defaultLabel = proposeGameLabel(teamGames);
  const isLabelTaken = teamGames.some(game => normalizeName(game.label) === normalizeName(label));
  const hasTeamName = teamName.trim() !== '';
  const isEdited = (hasTeamName && !existingTeam) || label.trim() !== '';
  useEffect(() => onEditedChange(isEdited), [onEditedChange, isEdited]);

  const createGame = useSave(async () => {
    if (!hasTeamName || isLabelTaken) return setHasRejectedSubmit(true);

    const common = {eventId: event.id, updatedAt: clock.getWallTimeMs()};
    const team = existingTeam ?? {...common, id: createUuid(), name: teamName.trim()};
    const game = {
      ...common,
      id: createUuid(),
      teamId: team.id,
      label: label.trim() || defaultLabel,
      createdAt: common.updatedAt,
    };
    await eventRepository.saveGame(game, team);
    await onAdded(game.id);
    onClose();
  });

  const fieldProps = {
    maxLength: MAX_NAME_LENGTH,
    autoCapitalize: 'words',
    autoCorrect: false,
  } as const;
  return (
    <SheetContent
      title="Add game"
      onClose={onRequestClose}
      footer={<Button label="Create game" fill="accent" onPress={createGame} />}
    >
      <TextField
        {...fieldProps}
        label="Opponent"
        placeholder="The team you are scouting"
        value={teamName}
        onChangeText={setTeamName}
        error={hasRejectedSubmit && !hasTeamName ? 'Enter the team’s name.' : undefined}
        autoFocus={teams.length === 0}
      />
      <TeamSuggestions teams={teams} typedName={teamName} onSelect={setTeamName} />
      <TextField
        {...fieldProps}
        label="Label"
        placeholder={defaultLabel}
        value={label}
        onChangeText={setLabel}
        error={
          hasRejectedSubmit && isLabelTaken ? 'This team already has a game with that label.' : undefined
        }
        onSubmitEditing={() => createGame()}
      />
    </SheetContent>
  );
}

interface SuggestionProps {
  teams: readonly Team[];
  typedName: string;
  onSelect: (name: string) => void;
}

function TeamSuggestions({teams, typedName, onSelect}: SuggestionProps): ReactElement | null {
  const selectedTeam = findTeamByName(teams, typedName);
  const shownTeams = selectedTeam
    ? teams
    : teams.filter(team => normalizeName(team.name).includes(normalizeName(typedName)));
  if (shownTeams.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.suggestions}
    >
      {shownTeams.map(team => (
        <Chip
          key={team.id}
          label={team.name}
          isSelected={team === selectedTeam}
          onPress={() => onSelect(team.name)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  suggestions: {gap: spacing.small},
});
