import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useCallback} from 'react';
import {StyleSheet} from 'react-native';

import {ScoutingEmptyState} from '../../../components/scouting/ScoutingEmptyState';
import {useServices} from '../../../services/ServicesContext';
import {spacing} from '../../../theme/layout';
import {QueryView} from '../../common/QueryView';
import {useFocusedQuery} from '../../common/useFocusedQuery';
import {useAppNavigation} from '../../routes';
import {UnsavedPoints} from '../UnsavedPoints';
import {EventCard} from './EventCard';

/** The content of the Events tab. */
export function EventList(): ReactElement {
  const {eventRepository} = useServices();
  const navigation = useAppNavigation();
  const query = useFocusedQuery(
    useCallback(() => eventRepository.observeEventSummaries(), [eventRepository]),
  );
  return (
    <QueryView query={query}>
      {summaries =>
        summaries.length === 0 ? (
          <ScoutingEmptyState
            title="No events yet"
            message="An event holds one field layout and every team you scout on it."
          />
        ) : (
          <FlashList
            data={summaries}
            keyExtractor={({event}) => event.id}
            renderItem={({item}) => (
              <EventCard
                summary={item}
                onPress={() => navigation.navigate('EventDetail', {eventId: item.event.id})}
              />
            )}
            ListHeaderComponent={<UnsavedPoints buttonStyle={styles.unsavedPoint} />}
            maintainVisibleContentPosition={{disabled: true}}
          />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  unsavedPoint: {marginBottom: spacing.gap},
});
