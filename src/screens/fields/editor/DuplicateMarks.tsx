import type {ReactElement} from 'react';
import {Circle, Path} from 'react-native-svg';

import {formatOutline} from '../../../components/field/svgPaths';
import {type Bunker, isBunker, type LayoutItem} from '../../../domain/field/fieldLayout';
import {getCircleBounds, type Rect} from '../../../domain/field/geometry';
import {getBoundingRadius, getItemOutline} from '../../../domain/field/itemGeometry';
import {type FieldProjection, toViewPoint} from '../../../domain/field/projection';
import {useAppTheme} from '../../../theme/useAppTheme';

const RING_MARGIN_PT = 2;

function getRingRadius(projection: FieldProjection, bunker: Bunker): number {
  return getBoundingRadius(bunker) * projection.pointsPerMeter + RING_MARGIN_PT;
}

export function getRingBounds(projection: FieldProjection, bunker: Bunker): Rect {
  return getCircleBounds(toViewPoint(projection, bunker), getRingRadius(projection, bunker));
}

interface Props {
  items: readonly LayoutItem[];
  projection: FieldProjection;
}

/** Highlights the items whose names are not unique. */
export function DuplicateMarks({items, projection}: Props): ReactElement[] {
  const {danger} = useAppTheme().fieldColors;
  const markProps = {
    testID: 'duplicate-mark',
    fill: danger,
    fillOpacity: 0.3,
    stroke: danger,
    strokeWidth: 2,
  };
  return items.map(item => {
    if (!isBunker(item)) {
      return (
        <Path
          key={item.id}
          d={formatOutline(projection, getItemOutline(projection.fieldSize, item))}
          {...markProps}
        />
      );
    }
    const {x, y} = toViewPoint(projection, item);
    return <Circle key={item.id} cx={x} cy={y} r={getRingRadius(projection, item)} {...markProps} />;
  });
}
