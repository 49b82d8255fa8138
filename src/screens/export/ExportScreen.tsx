import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import {IconButton} from '../../components/IconButton';
import {layoutStyles} from '../../components/layoutStyles';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {joinLabels} from '../../domain/text/joinLabels';
import {useServices} from '../../services/ServicesContext';
import {BackButton} from '../analytics/BackButton';
import {NoPointsState} from '../analytics/NoPointsState';
import {QueryView} from '../common/QueryView';
import {useQuery} from '../common/useQuery';
import type {ScreenProps} from '../routes';
import {ImageCaptureView} from './ImageCaptureView';
import {ImagePreviewList} from './ImagePreviewList';
import {observeImages} from './observeImages';
import type {ExportSubject} from './routes';
import {ShareFooter} from './ShareFooter';
import {useImageSharing} from './useImageSharing';

const SUBJECT_LABELS: Record<ExportSubject['kind'], string> = {
  point: 'One point',
  game: 'Whole game',
  report: 'Scouting report',
  match: 'Match summary',
};

export function ExportScreen({navigation, route: {params: subject}}: ScreenProps<'Export'>): ReactElement {
  const services = useServices();
  const query = useQuery(() => observeImages(services, subject), [services, subject]);
  const [isZoomed, setIsZoomed] = useState(false);
  const sharing = useImageSharing();
  const {state} = sharing;
  const images = query.value ?? [];
  const subtitle = joinLabels([SUBJECT_LABELS[subject.kind], images.length > 1 && `${images.length} images`]);

  const zoomButton = (
    <IconButton
      icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
      accessibilityLabel={isZoomed ? 'Zoom out' : 'Zoom in'}
      onPress={() => setIsZoomed(!isZoomed)}
    />
  );

  return (
    <View style={layoutStyles.fill}>
      {state.status === 'rendering' && (
        <ImageCaptureView key={state.imageIndex} image={state.image} onReady={state.onReady} />
      )}
      <Screen
        isScrollable={false}
        header={
          <ScreenHeader
            title="Export"
            subtitle={subtitle}
            onBack={navigation.goBack}
            actions={images.length > 0 && zoomButton}
          />
        }
        footer={
          query.value &&
          (images.length > 0 ? <ShareFooter images={images} sharing={sharing} /> : <BackButton />)
        }
      >
        <QueryView query={query}>
          {() =>
            images.length > 0 ? (
              <ImagePreviewList images={images} isZoomed={isZoomed} />
            ) : (
              <NoPointsState icon="image-outline" title="Nothing to export" />
            )
          }
        </QueryView>
      </Screen>
    </View>
  );
}
