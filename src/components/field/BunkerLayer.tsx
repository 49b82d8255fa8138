import {memo, type ReactElement} from 'react';
import {G, Path} from 'react-native-svg';

import type {Bunker} from '../../domain/field/fieldLayout';
import {getOppositeEnd} from '../../domain/field/mirroring';
import type {FieldProjection} from '../../domain/field/projection';
import type {BunkerColors} from '../../theme/fieldColors';
import {useAppTheme} from '../../theme/useAppTheme';
import {type Tone, TONES} from './bunkerFacets';
import {type BunkerPaths, getBunkerPaths} from './bunkerPaths';

const SHADOW_WIDTH_METERS = 0.28;

interface Props {
  bunkers: readonly Bunker[];
  projection: FieldProjection;
  isFarHalfDimmed?: boolean;
}

function mergePaths(paths: readonly BunkerPaths[], tone: Tone): string {
  return paths.map(bunkerPaths => bunkerPaths[tone]).join('');
}

function ShadedPaths({paths, colors}: {paths: BunkerPaths[]; colors: BunkerColors}): ReactElement[] {
  if (paths.length === 0) return [];
  return TONES.map(tone => <Path key={tone} d={mergePaths(paths, tone)} fill={colors[tone]} />);
}

/** Draws any number of bunkers with at most seven SVG paths. */
export const BunkerLayer = memo(function BunkerLayer({bunkers, projection, isFarHalfDimmed}: Props) {
  const {fieldColors} = useAppTheme();
  if (bunkers.length === 0) return null;
  const paths = bunkers.map(bunker => getBunkerPaths(projection.fieldSize, bunker));
  const dimmedHalf = isFarHalfDimmed ? getOppositeEnd(projection.nearEnd) : null;
  return (
    <G transform={[...projection.matrix]}>
      <Path
        d={mergePaths(paths, 'dark')}
        fill="none"
        stroke={fieldColors.bunkerShadow}
        strokeWidth={SHADOW_WIDTH_METERS}
        strokeLinejoin="round"
      />
      <ShadedPaths paths={paths.filter(({half}) => half === dimmedHalf)} colors={fieldColors.farBunker} />
      <ShadedPaths paths={paths.filter(({half}) => half !== dimmedHalf)} colors={fieldColors.bunker} />
    </G>
  );
});
