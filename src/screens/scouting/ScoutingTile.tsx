import {type ReactElement, useCallback} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {TouchableCard} from '../../components/Card';
import {FieldThumbnail} from '../../components/field/FieldThumbnail';
import {FittedLabel} from '../../components/FittedLabel';
import {Icon} from '../../components/Icon';
import {ExampleDiagram} from '../../components/scouting/ExampleDiagram';
import {PointDiagram} from '../../components/scouting/PointDiagram';
import {useScreenLayout} from '../../components/useScreenLayout';
import type {Size} from '../../domain/field/geometry';
import {formatEventCounts, type LatestEvent} from '../../domain/scouting/eventData';
import {useServices} from '../../services/ServicesContext';
import {spacing} from '../../theme/layout';
import {useFocusedQuery} from '../common/useFocusedQuery';
import {useAppNavigation} from '../routes';

/** Of the window's longer side. */
const PICTURE_HEIGHT_FRACTION = 0.213;
const NARROW_PICTURE_HEIGHT = 100;
const PICTURE_ASPECT_RATIO = 0.8;

export function ScoutingTile(): ReactElement {
  const {eventRepository} = useServices();
  const navigation = useAppNavigation();
  const {width, height} = useWindowDimensions();
  const {isNarrow} = useScreenLayout();
  const pictureHeight = isNarrow ? NARROW_PICTURE_HEIGHT : Math.max(width, height) * PICTURE_HEIGHT_FRACTION;
  const pictureSize = {width: pictureHeight * PICTURE_ASPECT_RATIO, height: pictureHeight};
  const query = useFocusedQuery(useCallback(() => eventRepository.observeLatestEvent(), [eventRepository]));
  const latest = query.value ?? null;
  const caption = latest ? formatEventCounts(latest) : 'Log every breakout, point by point';

  return (
    <TouchableCard
      accessibilityLabel="Scouting"
      accessibilityHint={caption}
      onPress={() => navigation.navigate('Scouting')}
      style={[styles.tile, isNarrow && styles.narrowTile]}
    >
      <View style={styles.textColumn}>
        <Icon name="binoculars" size={28} color="accent" />
        <View>
          <FittedLabel variant="title" isCentered={false}>
            Scouting
          </FittedLabel>
          {latest && (
            <AppText variant="bodyStrong" numberOfLines={2}>
              {latest.event.name}
            </AppText>
          )}
          <AppText variant="caption" color="secondaryText">
            {query.status === 'loading' ? ' ' : caption}
          </AppText>
        </View>
      </View>
      <View style={[styles.picture, pictureSize]}>
        {query.status !== 'loading' && <TilePicture latest={latest} {...pictureSize} />}
      </View>
    </TouchableCard>
  );
}

function TilePicture({latest, width, height}: Size & {latest: LatestEvent | null}): ReactElement {
  if (!latest) return <ExampleDiagram width={width} />;
  const {layout} = latest.event;
  if (!latest.latestPoint) return <FieldThumbnail layout={layout} maxWidth={width} maxHeight={height} />;
  return <PointDiagram layout={layout} marks={latest.latestPoint} width={width} maxHeight={height} />;
}

const styles = StyleSheet.create({
  tile: {flexDirection: 'row', gap: spacing.gap},
  narrowTile: {padding: spacing.gap},
  textColumn: {flex: 1, justifyContent: 'space-between'},
  picture: {alignSelf: 'center', alignItems: 'flex-end', justifyContent: 'center'},
});
