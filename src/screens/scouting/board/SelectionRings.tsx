import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {getCircleBounds, type Point} from '../../../domain/field/geometry';
import {findItemPoint} from '../../../domain/scouting/markers';
import {useAppTheme} from '../../../theme/useAppTheme';
import type {OverlayProps} from './BoardProps';

const RING_MARGIN = 3;

/** Circles the selected player, and the end of the selected lane. */
export const SelectionRings = observer(function SelectionRings({editor, projection, markers}: OverlayProps) {
  const {layout, selection} = editor;
  const marker = markers.find(({player}) => player.slot === selection?.slot);
  if (!marker) return null;
  const laneEnd = findItemPoint(layout, projection, selection?.laneTargetId ?? null);
  return (
    <>
      <Ring center={marker.center} radius={marker.radius + RING_MARGIN} />
      {laneEnd && <Ring center={laneEnd} radius={marker.radius + RING_MARGIN / 2} />}
    </>
  );
});

function Ring({center, radius}: {center: Point; radius: number}): ReactElement {
  const {fieldColors} = useAppTheme();
  const {x, y, ...size} = getCircleBounds(center, radius);
  return (
    <View
      style={[styles.ring, size, {left: x, top: y, borderRadius: radius, borderColor: fieldColors.highlight}]}
    />
  );
}

const styles = StyleSheet.create({
  ring: {position: 'absolute', borderWidth: 2, pointerEvents: 'none'},
});
