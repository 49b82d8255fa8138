import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {layoutStyles} from '../../components/layoutStyles';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useScreenLayout} from '../../components/useScreenLayout';
import {joinLabels} from '../../domain/text/joinLabels';
import {useServices} from '../../services/ServicesContext';
import {spacing} from '../../theme/layout';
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
  const {isLandscape} = useScreenLayout();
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
  const backButton = <Button label="Go back" fill="accent" size="large" onPress={navigation.goBack} />;
  const actions =
    query.value && (images.length > 0 ? <ShareFooter images={images} sharing={sharing} /> : backButton);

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
        backdropColor="accent"
        isFullWidth={isLandscape}
        footer={!isLandscape && actions}
      >
        <Row gap={spacing.margin} align="stretch" style={layoutStyles.fill}>
          <View style={layoutStyles.fill}>
            <QueryView query={query}>
              {() =>
                images.length > 0 ? (
                  <ImagePreviewList images={images} isZoomed={isZoomed} />
                ) : (
                  <NoPointsState title="Nothing to export" />
                )
              }
            </QueryView>
          </View>
          {isLandscape && <View style={styles.sideColumn}>{actions}</View>}
        </Row>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  sideColumn: {width: '40%', justifyContent: 'flex-end', gap: spacing.gap},
});
