import {type ReactElement, useMemo} from 'react';

import {IconButton} from '../../../components/IconButton';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {buildScoutingReport} from '../../../domain/analytics/scoutingReport';
import {QueryView} from '../../common/QueryView';
import type {ScreenProps} from '../../routes';
import {BackButton} from '../BackButton';
import {NoPointsState} from '../NoPointsState';
import {useEventData} from '../useEventData';
import {ReportBody} from './ReportBody';

export function ScoutingReportScreen({navigation, route}: ScreenProps<'ScoutingReport'>): ReactElement {
  const {eventId, teamId} = route.params;
  const query = useEventData(eventId);
  const report = useMemo(
    () => query.value && buildScoutingReport(query.value, teamId),
    [query.value, teamId],
  );

  const actions = report && (
    <>
      <IconButton
        icon="chart-bar"
        accessibilityLabel="Analytics"
        onPress={() => navigation.navigate('Analytics', {eventId, teamId})}
      />
      <IconButton
        icon="share-variant-outline"
        accessibilityLabel="Export"
        onPress={() => navigation.navigate('Export', {kind: 'report', eventId, teamId})}
      />
    </>
  );

  return (
    <Screen
      isScrollable={Boolean(report)}
      header={<ScreenHeader title="Scouting report" onBack={navigation.goBack} actions={actions} />}
      footer={report === null && <BackButton />}
    >
      <QueryView query={query}>
        {() =>
          report ? (
            <ReportBody report={report} />
          ) : (
            <NoPointsState icon="clipboard-text" title="No report yet" />
          )
        }
      </QueryView>
    </Screen>
  );
}
