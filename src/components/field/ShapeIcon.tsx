import {memo} from 'react';
import Svg, {Path} from 'react-native-svg';

import {SHAPE_SPECS} from '../../domain/field/bunkerShapes';
import type {BunkerShape} from '../../domain/field/fieldLayout';
import {rotatePoint} from '../../domain/field/geometry';
import {useAppTheme} from '../../theme/useAppTheme';
import {createFacets, TONES} from './bunkerFacets';
import {formatPolygon} from './svgPaths';

const ICON_SIZE = 26;
/** Shapes up to this size share one scale, so that a can looks larger than a tree. */
const MIN_EXTENT_FT = 7;

interface Props {
  shape: BunkerShape;
  /** The orientation of the field, so that the icon points the way a placed bunker will. */
  isHorizontal: boolean;
}

export const ShapeIcon = memo(function ShapeIcon({shape, isHorizontal}: Props) {
  const {fieldColors} = useAppTheme();
  const facets = createFacets(shape);
  const extentFt = Math.max(MIN_EXTENT_FT, SHAPE_SPECS[shape].lengthFt, SHAPE_SPECS[shape].widthFt);
  return (
    <Svg
      width={ICON_SIZE}
      height={ICON_SIZE}
      viewBox={[-extentFt / 2, -extentFt / 2, extentFt, extentFt].join(' ')}
    >
      {TONES.map(tone => (
        <Path
          key={tone}
          d={formatPolygon(facets[tone].map(vertex => rotatePoint(vertex, isHorizontal ? 0 : -90)))}
          fill={fieldColors.bunker[tone]}
        />
      ))}
    </Svg>
  );
});
