import {type ReactElement, useMemo, useState} from 'react';

import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useScreenLayout} from '../../components/useScreenLayout';
import {type AnalyticsFilter, filterPoints, normalizeFilter} from '../../domain/analytics/analyticsFilter';
import {computeAnalytics} from '../../domain/analytics/computeAnalytics';
import {resolveEvent} from '../../domain/analytics/resolveEvent';
import type {EventData} from '../../domain/scouting/eventData';
import {QueryView} from '../common/QueryView';
import type {ScreenProps} from '../routes';
import {AnalyticsActions} from './AnalyticsActions';
import {AnalyticsHeader} from './AnalyticsHeader';
import {AnalyticsCards} from './cards/AnalyticsCards';
import {FilterBar} from './filters/FilterBar';
import {FirstPointButton} from './FirstPointButton';
import {NoPointsState} from './NoPointsState';
import {useEventData} from './useEventData';

export function AnalyticsScreen({navigation, route}: ScreenProps<'Analytics'>): ReactElement {
  const {eventId, ...initialFilter} = route.params;
  const query = useEventData(eventId);

  if (query.value) {
    return (
      <EventAnalytics
        data={query.value}
        initialFilter={initialFilter}
        onChangeEvent={selectedEventId => navigation.setParams({eventId: selectedEventId})}
      />
    );
  }
  return (
    <Screen isScrollable={false} header={<ScreenHeader title="Analytics" onBack={navigation.goBack} />}>
      <QueryView query={query}>{() => <NoPointsState title="No points yet" />}</QueryView>
    </Screen>
  );
}

interface Props {
  data: EventData;
  initialFilter: AnalyticsFilter;
  onChangeEvent: (eventId: string) => void;
}

function EventAnalytics({data, initialFilter, onChangeEvent}: Props): ReactElement {
  const {hasColumns} = useScreenLayout();
  const [selectedFilter, setSelectedFilter] = useState(initialFilter);
  const filter = useMemo(() => normalizeFilter(data, selectedFilter), [data, selectedFilter]);
  const resolvedEvent = useMemo(() => resolveEvent(data), [data]);
  const analytics = useMemo(() => computeAnalytics(resolvedEvent, filter), [resolvedEvent, filter]);

  const header = (
    <AnalyticsHeader
      filterBar={
        <FilterBar
          overview={data}
          filter={filter}
          onChangeEvent={onChangeEvent}
          onChangeFilter={setSelectedFilter}
        />
      }
      actions={analytics.points.length > 0 && <AnalyticsActions overview={data} filter={filter} />}
    />
  );

  if (analytics.points.length === 0) {
    const isHiddenBySide = filterPoints(resolvedEvent.points, {...filter, side: undefined}).length > 0;
    const bothEndsButton = (
      <Button
        label="Show both ends"
        icon="filter-off-outline"
        fill="accent"
        size="large"
        onPress={() => setSelectedFilter({...filter, side: undefined})}
      />
    );
    return (
      <Screen
        isScrollable={false}
        header={header}
        isFullWidth={hasColumns}
        footer={isHiddenBySide ? bothEndsButton : <FirstPointButton overview={data} filter={filter} />}
      >
        <NoPointsState title={isHiddenBySide ? 'None from this end' : 'No points yet'} />
      </Screen>
    );
  }
  return (
    <Screen header={header} isFullWidth={hasColumns}>
      <AnalyticsCards event={data.event} analytics={analytics} />
    </Screen>
  );
}
