import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Circle, Path} from 'react-native-svg';

import {AppText} from '../../../components/AppText';
import {FieldOverlay} from '../../../components/field/FieldOverlay';
import {formatOutline, formatPolyline} from '../../../components/field/svgPaths';
import {PlayerMarker} from '../../../components/scouting/PlayerMarker';
import type {Point} from '../../../domain/field/geometry';
import {getItemCenter, getItemOutline} from '../../../domain/field/itemGeometry';
import {formatItemName} from '../../../domain/field/mirroring';
import {type FieldProjection, toViewPoint} from '../../../domain/field/projection';
import {clampToRange} from '../../../domain/range';
import type {Target} from '../../../domain/scouting/boardModes';
import {radius, spacing} from '../../../theme/layout';
import {useAppTheme} from '../../../theme/useAppTheme';
import {useComputed} from '../../common/useComputed';
import type {OverlayProps} from './BoardProps';

/** The halo and the name stay visible around a fingertip. */
const HALO_RADIUS = 30;
const NAME_OFFSET = 52;
const NAME_BOX_SIZE = {width: 150, height: 30};

/** The drag's line and its nearest valid target. It renders only when the target changes. */
export const DragOverlay = observer(function DragOverlay({editor, projection, markers}: OverlayProps) {
  const slot = useComputed(() => editor.pendingDrop?.player.slot);
  const target = useComputed(() => editor.pendingDrop?.target);
  const marker = markers.find(({player}) => player.slot === slot);
  if (!marker) return null;
  return (
    <>
      <FieldOverlay projection={projection}>
        {target && <TargetHighlight target={target} projection={projection} />}
        <DragLine editor={editor} projection={projection} start={marker.center} />
      </FieldOverlay>
      <PlayerMarker {...marker} />
      {target && <TargetName target={target} projection={projection} />}
    </>
  );
});

/** The only component that renders at every move of the finger. */
const DragLine = observer(function DragLine({
  editor,
  projection,
  start,
}: Omit<OverlayProps, 'markers'> & {start: Point}) {
  const {highlight} = useAppTheme().fieldColors;
  if (!editor.pendingDrop) return null;
  const end = toViewPoint(projection, editor.pendingDrop.position);
  return <Path d={formatPolyline([start, end])} stroke={highlight} strokeWidth={2.5} strokeLinecap="round" />;
});

interface TargetProps {
  target: Target;
  projection: FieldProjection;
}

function TargetHighlight({target, projection}: TargetProps): ReactElement {
  const {highlight} = useAppTheme().fieldColors;
  const {x, y} = toViewPoint(projection, getItemCenter(target));
  return (
    <>
      <Circle cx={x} cy={y} r={HALO_RADIUS} fill={highlight} fillOpacity={0.16} stroke={highlight} />
      <Path
        d={formatOutline(projection, getItemOutline(projection.fieldSize, target))}
        fill={highlight}
        stroke={highlight}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}

function TargetName({target, projection}: TargetProps): ReactElement {
  const {colors} = useAppTheme();
  const {x, y} = toViewPoint(projection, getItemCenter(target));
  const {width, height} = NAME_BOX_SIZE;
  const centerY = y < NAME_OFFSET + height / 2 ? y + NAME_OFFSET : y - NAME_OFFSET;
  const left = clampToRange(x - width / 2, {min: 0, max: projection.viewSize.width - width});
  return (
    <View style={[styles.nameBox, {left, top: centerY - height / 2}]}>
      <View style={[styles.namePill, {backgroundColor: colors.text}]}>
        <AppText variant="bodyStrong" color="onFill" numberOfLines={1} allowFontScaling={false}>
          {formatItemName(projection.fieldSize, target, projection.nearEnd)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  nameBox: {...NAME_BOX_SIZE, position: 'absolute', alignItems: 'center', pointerEvents: 'none'},
  namePill: {
    maxWidth: '100%',
    paddingVertical: spacing.tiny,
    paddingHorizontal: spacing.gap,
    borderRadius: radius.pill,
  },
});
