import {memo, type ReactElement} from 'react';
import {Circle, G, Path} from 'react-native-svg';

import {formatOutline, formatPolyline} from '../../../components/field/svgPaths';
import {isBunker, isGap, type LayoutItem} from '../../../domain/field/fieldLayout';
import {getCircleBounds, type Point, type Rect} from '../../../domain/field/geometry';
import {getItemCenter, getItemOutline} from '../../../domain/field/itemGeometry';
import {type ItemHandle, listHandles} from '../../../domain/field/itemHandles';
import {type FieldProjection, getHitRadius, toViewPoint} from '../../../domain/field/projection';
import {useAppTheme} from '../../../theme/useAppTheme';

/** `symbol` is a stroked path around the origin. */
const HANDLE_STYLES: Record<ItemHandle['kind'], {radius: number; symbol?: string}> = {
  vertex: {radius: 6},
  rotate: {radius: 9, symbol: 'M3.6 2A4.1 4.1 0 1 1 3.4 -2.3M4 -4.8V-1.8H1'},
  move: {radius: 11, symbol: 'M-6 0H6M0 -6V6M-4 -2L-6 0L-4 2M4 -2L6 0L4 2M-2 -4L0 -6L2 -4M-2 4L0 6L2 4'},
};

interface HandleProps {
  kind: ItemHandle['kind'];
  center: Point;
}

/** A bunker or a gap is its own move handle. */
function listVisibleHandles(projection: FieldProjection, item: LayoutItem): HandleProps[] {
  return listHandles(projection.fieldSize, item, getHitRadius(projection))
    .filter(({kind}) => kind !== 'move' || !(isBunker(item) || isGap(item)))
    .map(({kind, position}) => ({kind, center: toViewPoint(projection, position)}));
}

export function listHandleBounds(projection: FieldProjection, item: LayoutItem): Rect[] {
  return listVisibleHandles(projection, item).map(({kind, center}) =>
    getCircleBounds(center, HANDLE_STYLES[kind].radius),
  );
}

const HandleSymbol = memo(function HandleSymbol({kind}: Pick<HandleProps, 'kind'>) {
  const {colors, fieldColors} = useAppTheme();
  const {radius, symbol} = HANDLE_STYLES[kind];
  return (
    <>
      <Circle r={radius} fill={colors.accent} stroke={fieldColors.markerOutline} strokeWidth={1.5} />
      {symbol !== undefined && (
        <Path
          d={symbol}
          fill="none"
          stroke={colors.onFill}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </>
  );
});

export function Handle({kind, center}: HandleProps): ReactElement {
  return (
    <G transform={[1, 0, 0, 1, center.x, center.y]}>
      <HandleSymbol kind={kind} />
    </G>
  );
}

/** The outline and the handles of the selected item. */
export function SelectionMarks({
  item,
  projection,
}: {
  item: LayoutItem;
  projection: FieldProjection;
}): ReactElement {
  const {colors} = useAppTheme();
  const handles = listVisibleHandles(projection, item);
  const rotationHandle = handles.find(({kind}) => kind === 'rotate');
  return (
    <>
      {rotationHandle && (
        <Path
          d={formatPolyline([toViewPoint(projection, getItemCenter(item)), rotationHandle.center])}
          stroke={colors.accent}
          strokeDasharray={[2, 2]}
        />
      )}
      <Path
        d={formatOutline(projection, getItemOutline(projection.fieldSize, item))}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {handles.map((handle, index) => (
        <Handle key={index} {...handle} />
      ))}
    </>
  );
}
