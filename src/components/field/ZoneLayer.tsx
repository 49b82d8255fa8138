import {memo} from 'react';
import {Path} from 'react-native-svg';

import type {Zone} from '../../domain/field/fieldLayout';
import {listVertices} from '../../domain/field/itemGeometry';
import type {FieldProjection} from '../../domain/field/projection';
import {useAppTheme} from '../../theme/useAppTheme';
import {formatOutline, getLineWidth} from './svgPaths';

interface Props {
  zones: readonly Zone[];
  projection: FieldProjection;
  isFaint: boolean;
}

/** Tints each zone. A mirror has the color of its source. */
export const ZoneLayer = memo(function ZoneLayer({zones, projection, isFaint}: Props) {
  const {fieldColors} = useAppTheme();
  const sourceIds = [...new Set(zones.map(zone => zone.mirrorOf ?? zone.id))];
  return zones.map(zone => {
    const color = fieldColors.zones[sourceIds.indexOf(zone.mirrorOf ?? zone.id) % fieldColors.zones.length];
    return (
      <Path
        key={zone.id}
        d={formatOutline(projection, listVertices(zone))}
        fill={color}
        fillOpacity={isFaint ? 0 : 0.13}
        stroke={color}
        strokeOpacity={isFaint ? 0.35 : 0.7}
        strokeDasharray={isFaint ? [2, 5] : undefined}
        strokeWidth={getLineWidth(projection)}
        strokeLinejoin="round"
      />
    );
  });
});
