import {type ReactElement, useCallback, useState} from 'react';
import {StyleSheet} from 'react-native';

import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {layoutStyles} from '../../../components/layoutStyles';
import {Row} from '../../../components/Row';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {SidePanelScreen} from '../../../components/SidePanelScreen';
import {formatLocalDate} from '../../../domain/time/localDate';
import {useServices} from '../../../services/ServicesContext';
import {QueryView} from '../../common/QueryView';
import {useFocusedQuery} from '../../common/useFocusedQuery';
import {type ScreenProps, useAppNavigation} from '../../routes';
import {AddGameSheet} from './AddGameSheet';
import {AddTeamSheet} from './AddTeamSheet';
import {EventMenu} from './EventMenu';
import type {EventSheetProps, OpenSheet} from './EventSheetProps';
import {EventSummaryCard} from './EventSummaryCard';
import {TeamList} from './TeamList';
import {TeamMenu} from './TeamMenu';

export function EventDetailScreen({navigation, route}: ScreenProps<'EventDetail'>): ReactElement {
  const {eventId} = route.params;
  const {eventRepository} = useServices();
  const query = useFocusedQuery(
    useCallback(() => eventRepository.observeEventOverview(eventId), [eventRepository, eventId]),
  );
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const overview = query.value;

  const header = (
    <ScreenHeader
      title={overview?.event.name ?? ''}
      subtitle={overview ? formatLocalDate(overview.event.date) : undefined}
      onBack={navigation.goBack}
      actions={
        overview && (
          <IconButton
            icon="dots-vertical"
            accessibilityLabel="Event options"
            onPress={() => setSheet({kind: 'eventMenu'})}
          />
        )
      }
    />
  );
  const footer = overview && (
    <Row align="stretch">
      <Button label="Add team" onPress={() => setSheet({kind: 'addTeam'})} style={layoutStyles.fill} />
      <Button
        label="Add game"
        icon="plus"
        fill="accent"
        onPress={() => setSheet({kind: 'addGame'})}
        style={styles.primaryAction}
      />
    </Row>
  );
  return (
    <SidePanelScreen
      panelContent={overview && <EventSummaryCard overview={overview} />}
      header={header}
      footer={footer}
    >
      <QueryView query={query}>
        {value => value && <TeamList overview={value} onOpenSheet={setSheet} />}
      </QueryView>
      {overview && sheet && <EventSheet sheet={sheet} overview={overview} onClose={() => setSheet(null)} />}
    </SidePanelScreen>
  );
}

function EventSheet({sheet, ...sheetProps}: EventSheetProps & {sheet: OpenSheet}): ReactElement {
  const navigation = useAppNavigation();
  const openGame = (gameId: string): void => navigation.navigate('Game', {gameId});
  switch (sheet.kind) {
    case 'eventMenu':
      return <EventMenu {...sheetProps} />;
    case 'addTeam':
      return <AddTeamSheet {...sheetProps} />;
    case 'addGame':
      return <AddGameSheet {...sheetProps} initialTeam={sheet.team} onAdded={openGame} />;
    case 'teamMenu':
      return <TeamMenu {...sheetProps} team={sheet.team} />;
  }
}

const styles = StyleSheet.create({
  primaryAction: {flex: 1.5},
});
