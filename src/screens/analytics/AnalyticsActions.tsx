import {type ReactElement, useState} from 'react';

import {IconButton} from '../../components/IconButton';
import type {AnalyticsFilter} from '../../domain/analytics/analyticsFilter';
import type {EventOverview} from '../../domain/scouting/eventData';
import {useAppNavigation} from '../routes';
import {OptionSheet} from './filters/OptionSheet';

interface Props {
  overview: EventOverview;
  filter: AnalyticsFilter;
}

/** Opens the report of the filtered team, and exports the filtered game or else that report. */
export function AnalyticsActions({overview: {event, teams}, filter}: Props): ReactElement {
  const navigation = useAppNavigation();
  const [teamRequest, setTeamRequest] = useState<{onSelect: (teamId: string) => void} | null>(null);
  const eventId = event.id;

  function requestTeam(onSelect: (teamId: string) => void): void {
    const teamId = teams.length === 1 ? teams[0]?.id : filter.teamId;
    if (teamId === undefined) setTeamRequest({onSelect});
    else onSelect(teamId);
  }

  function openReport(): void {
    requestTeam(teamId => navigation.navigate('ScoutingReport', {eventId, teamId}));
  }

  function openExport(): void {
    const {gameId} = filter;
    if (gameId === undefined)
      requestTeam(teamId => navigation.navigate('Export', {kind: 'report', eventId, teamId}));
    else navigation.navigate('Export', {kind: 'game', gameId});
  }

  return (
    <>
      <IconButton icon="clipboard-text-outline" accessibilityLabel="Scouting report" onPress={openReport} />
      <IconButton icon="share-variant-outline" accessibilityLabel="Export" onPress={openExport} />
      {teamRequest && (
        <OptionSheet
          title="Report on which team?"
          options={teams.map(({id, name}) => ({value: id, label: name}))}
          onSelect={teamRequest.onSelect}
          onClose={() => setTeamRequest(null)}
        />
      )}
    </>
  );
}
