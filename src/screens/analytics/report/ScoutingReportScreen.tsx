import {type ReactElement, useMemo} from 'react';

import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {useScreenLayout} from '../../../components/useScreenLayout';
import {buildScoutingReport} from '../../../domain/analytics/scoutingReport';
import {QueryView} from '../../common/QueryView';
import type {ScreenProps} from '../../routes';
import {FirstPointButton} from '../FirstPointButton';
import {NoPointsState} from '../NoPointsState';
import {useEventData} from '../useEventData';
import {ReportActions} from './ReportActions';
import {ReportBody} from './ReportBody';

export function ScoutingReportScreen({navigation, route}: ScreenProps<'ScoutingReport'>): ReactElement {
  const {eventId, teamId} = route.params;
  const {isShort, hasColumns} = useScreenLayout();
  const query = useEventData(eventId);
  const data = query.value;
  const report = useMemo(() => data && buildScoutingReport(data, teamId), [data, teamId]);

  // On a short screen the actions move to the header, which leaves the height to the findings.
  const header = (
    <ScreenHeader
      title={data?.teams.find(({id}) => id === teamId)?.name ?? ''}
      subtitle="Scouting report"
      onBack={navigation.goBack}
      actions={report && isShort && <ReportActions {...route.params} isCompact />}
    />
  );

  if (report) {
    return (
      <Screen
        backdropColor="accent"
        isFullWidth={hasColumns}
        header={header}
        footer={!isShort && <ReportActions {...route.params} />}
      >
        <ReportBody report={report} />
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable={false}
      backdropColor="accent"
      header={header}
      footer={data && <FirstPointButton overview={data} filter={{teamId}} />}
    >
      <QueryView query={query}>{() => <NoPointsState title="No report yet" />}</QueryView>
    </Screen>
  );
}
