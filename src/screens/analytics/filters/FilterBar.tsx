import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {useScreenLayout} from '../../../components/useScreenLayout';
import type {AnalyticsFilter} from '../../../domain/analytics/analyticsFilter';
import type {EventOverview} from '../../../domain/scouting/eventData';
import {SIDE_LABELS} from '../../../domain/scouting/pointResults';
import type {FieldSide} from '../../../domain/scouting/scoutPoint';
import {formatLocalDate} from '../../../domain/time/localDate';
import {useServices} from '../../../services/ServicesContext';
import {spacing} from '../../../theme/layout';
import {useQuery} from '../../common/useQuery';
import {FilterButton} from './FilterButton';
import type {Option} from './OptionSheet';

/** At font scale 1, the four buttons fit the narrowest phone. With a larger font, they scroll. */
const MIN_BAR_WIDTH = 288;

const SIDE_OPTIONS: Option<FieldSide | undefined>[] = [
  {value: undefined, label: 'Both ends', shortLabel: 'Both'},
  {value: 'left', label: SIDE_LABELS.left, shortLabel: 'Left'},
  {value: 'right', label: SIDE_LABELS.right, shortLabel: 'Right'},
];

interface Props {
  overview: EventOverview;
  filter: AnalyticsFilter;
  onChangeEvent: (eventId: string) => void;
  onChangeFilter: (filter: AnalyticsFilter) => void;
}

export function FilterBar({
  overview: {event, teams, games},
  filter,
  onChangeEvent,
  onChangeFilter,
}: Props): ReactElement {
  const {eventRepository} = useServices();
  const {fontScale} = useScreenLayout();
  const events = useQuery(() => eventRepository.observeEvents(), [eventRepository]).value ?? [event];
  const gameOptions = teams
    .filter(team => filter.teamId === undefined || team.id === filter.teamId)
    .flatMap(team =>
      games
        .filter(game => game.teamId === team.id)
        .map(game => ({value: game.id, label: game.label, description: team.name})),
    );

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      alwaysBounceHorizontal={false}
      contentContainerStyle={[styles.buttons, {width: MIN_BAR_WIDTH * fontScale}]}
    >
      <FilterButton
        title="Event"
        options={events.map(({id, name, date}) => ({
          value: id,
          label: name,
          description: formatLocalDate(date),
        }))}
        value={event.id}
        isRequired
        onSelect={onChangeEvent}
      />
      <FilterButton
        title="Team"
        options={[
          {value: undefined, label: 'All teams', shortLabel: 'All'},
          ...teams.map(({id, name}) => ({value: id, label: name})),
        ]}
        value={filter.teamId}
        onSelect={teamId => onChangeFilter({teamId, side: filter.side})}
      />
      <FilterButton
        title="Game"
        options={[{value: undefined, label: 'All games', shortLabel: 'All'}, ...gameOptions]}
        value={filter.gameId}
        onSelect={gameId => onChangeFilter({...filter, gameId})}
      />
      <FilterButton
        title="Starting end"
        caption="End"
        options={SIDE_OPTIONS}
        value={filter.side}
        onSelect={side => onChangeFilter({...filter, side})}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: {flexGrow: 0},
  buttons: {flexGrow: 1, gap: spacing.tiny},
});
