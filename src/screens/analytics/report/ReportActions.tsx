import type {ReactElement} from 'react';

import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {layoutStyles} from '../../../components/layoutStyles';
import {Row} from '../../../components/Row';
import {useAppNavigation} from '../../routes';

interface Props {
  eventId: string;
  teamId: string;
  /** Shows icons for a header instead of buttons for a footer. */
  isCompact?: boolean;
}

export function ReportActions({eventId, teamId, isCompact}: Props): ReactElement {
  const navigation = useAppNavigation();
  const openAnalytics = (): void => navigation.navigate('Analytics', {eventId, teamId});
  const openExport = (): void => navigation.navigate('Export', {kind: 'report', eventId, teamId});

  return isCompact ? (
    <>
      <IconButton icon="chart-bar" accessibilityLabel="Analytics" onPress={openAnalytics} />
      <IconButton icon="share-variant-outline" accessibilityLabel="Export" onPress={openExport} />
    </>
  ) : (
    <Row>
      <Button label="Analytics" icon="chart-bar" onPress={openAnalytics} style={layoutStyles.fill} />
      <Button
        label="Export"
        icon="share-variant"
        fill="accent"
        onPress={openExport}
        style={layoutStyles.fill}
      />
    </Row>
  );
}
