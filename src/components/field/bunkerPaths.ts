import type {Bunker, FieldSize} from '../../domain/field/fieldLayout';
import {toMeters} from '../../domain/field/fieldSize';
import {transformToBunker} from '../../domain/field/itemGeometry';
import {type FieldHalf, getItemHalf} from '../../domain/field/mirroring';
import {createFacets, type Tone} from './bunkerFacets';
import {formatPolygon} from './svgPaths';

/** One bunker's SVG path per tone, in meters on a field of `size`. */
export interface BunkerPaths extends Record<Tone, string> {
  size: FieldSize;
  half: FieldHalf;
}

// Bunkers are immutable, so thumbnails of one layout share their paths and an edit rebuilds only its own.
const pathCache = new WeakMap<Bunker, BunkerPaths>();

function createBunkerPaths(size: FieldSize, bunker: Bunker): BunkerPaths {
  const facets = createFacets(bunker.shape);
  const formatFacet = (tone: Tone): string =>
    formatPolygon(transformToBunker(size, bunker, facets[tone]).map(vertex => toMeters(size, vertex)));
  return {
    size,
    half: getItemHalf(size, bunker),
    dark: formatFacet('dark'),
    medium: formatFacet('medium'),
    light: formatFacet('light'),
  };
}

export function getBunkerPaths(size: FieldSize, bunker: Bunker): BunkerPaths {
  const cachedPaths = pathCache.get(bunker);
  if (cachedPaths?.size.length === size.length && cachedPaths.size.width === size.width) return cachedPaths;
  const paths = createBunkerPaths(size, bunker);
  pathCache.set(bunker, paths);
  return paths;
}
