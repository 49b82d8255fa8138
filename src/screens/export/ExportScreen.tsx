import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {layoutStyles} from '../../components/layoutStyles';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SidePanelScreen, useHasSidePanel} from '../../components/SidePanelScreen';
import {joinLabels} from '../../domain/text/joinLabels';
import {useServices} from '../../services/ServicesContext';
import {NoPointsState} from '../analytics/NoPointsState';
import {QueryView} from '../common/QueryView';
import {useQuery} from '../common/useQuery';
import type {ScreenProps} from '../routes';
import {ImageCaptureView} from './ImageCaptureView';
import {ImagePreviewList} from './ImagePreviewList';
import {observeImages} from './observeImages';
import {PointPicker} from './PointPicker';
import type {ExportSubject} from './routes';
import {ShareFooter} from './ShareFooter';
import {useImageSharing} from './useImageSharing';

function getSubjectLabel(subject: ExportSubject): string {
  if (subject.kind === 'game') return subject.pointId === undefined ? 'Whole game' : 'One point';
  return subject.kind === 'report' ? 'Scouting report' : 'Match summary';
}

export function ExportScreen({navigation, route: {params: subject}}: ScreenProps<'Export'>): ReactElement {
  const services = useServices();
  const query = useQuery(() => observeImages(services, subject), [services, subject]);
  const hasSidePanel = useHasSidePanel();
  const [isZoomed, setIsZoomed] = useState(false);
  const sharing = useImageSharing();
  const {state} = sharing;
  const images = query.value ?? [];
  const subtitle = joinLabels([getSubjectLabel(subject), images.length > 1 && `${images.length} images`]);

  const zoomButton = (
    <IconButton
      icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
      accessibilityLabel={isZoomed ? 'Zoom out' : 'Zoom in'}
      onPress={() => setIsZoomed(!isZoomed)}
    />
  );
  const backButton = <Button label="Go back" fill="accent" size="large" onPress={navigation.goBack} />;
  const actions =
    query.value && (images.length > 0 ? <ShareFooter images={images} sharing={sharing} /> : backButton);

  function selectPoint(pointId: string | undefined): void {
    sharing.cancelSharing();
    navigation.setParams({pointId});
  }

  const pointPicker = subject.kind === 'game' && (
    <PointPicker gameId={subject.gameId} pointId={subject.pointId} onSelect={selectPoint} />
  );

  return (
    <View style={layoutStyles.fill}>
      {state.status === 'rendering' && (
        <ImageCaptureView key={state.imageIndex} image={state.image} onReady={state.onReady} />
      )}
      <SidePanelScreen
        panelContent={pointPicker}
        header={
          <ScreenHeader
            title="Export"
            subtitle={subtitle}
            onBack={navigation.goBack}
            actions={images.length > 0 && zoomButton}
          />
        }
        backdropColor="accent"
        footer={actions}
      >
        <QueryView query={query}>
          {() =>
            images.length > 0 ? (
              <ImagePreviewList images={images} isZoomed={isZoomed} />
            ) : (
              <NoPointsState title="Nothing to export" />
            )
          }
        </QueryView>
        {!hasSidePanel && pointPicker}
      </SidePanelScreen>
    </View>
  );
}
