import {memo} from 'react';
import {Path} from 'react-native-svg';

import type {FieldPosition, FieldSize} from '../../domain/field/fieldLayout';
import {METERS_PER_FOOT} from '../../domain/field/fieldSize';
import {CENTER_LINE_X, reflectPosition} from '../../domain/field/mirroring';
import type {FieldProjection} from '../../domain/field/projection';
import {useAppTheme} from '../../theme/useAppTheme';
import {formatOutline, getLineWidth} from './svgPaths';

const GRID_STEP_METERS = 10 * METERS_PER_FOOT;
/** Bounds the work for an imported layout of any size. */
const MAX_GRID_STEPS = 100;
const STATION_DEPTH_METERS = 3 * METERS_PER_FOOT;
const STATION_WIDTH_METERS = 10 * METERS_PER_FOOT;

type Outline = FieldPosition[];

interface Props {
  projection: FieldProjection;
  /** Draws the lines only, so that a picture shows through. */
  isTransparent: boolean;
}

function createBox(minX: number, maxX: number, minY = 0, maxY = 1): Outline {
  return [
    {x: minX, y: minY},
    {x: maxX, y: minY},
    {x: maxX, y: maxY},
    {x: minX, y: maxY},
  ];
}

function createCrossLine(x: number): Outline {
  return [0, 1].map(y => ({x, y}));
}

/** Returns the coordinates of the grid lines along an axis of `extentMeters`, from 0 up to `limit`. */
function listGridCoordinates(extentMeters: number, limit: number): number[] {
  const step = Math.max(GRID_STEP_METERS / extentMeters, 1 / MAX_GRID_STEPS);
  return Array.from({length: Math.ceil(limit / step)}, (_, index) => index * step);
}

function appendReflections(outlines: Outline[]): Outline[] {
  return [...outlines, ...outlines.map(outline => outline.map(reflectPosition))];
}

/** The grid is measured from each end line, so that both halves match at any field length. */
function createMarkings({length, width}: FieldSize): Record<'stripes' | 'grid' | 'stations', Outline[]> {
  const xValues = listGridCoordinates(length, CENTER_LINE_X);
  const bands = xValues.map((x, index) => createBox(x, xValues[index + 1] ?? CENTER_LINE_X));
  const lengthwiseLines = listGridCoordinates(width, 1).map(y => [0, 1].map(x => ({x, y})));
  const stationMinY = (1 - STATION_WIDTH_METERS / width) / 2;
  return {
    stripes: appendReflections(bands.filter((_, index) => index % 2 === 0)),
    grid: [...appendReflections(xValues.slice(1).map(createCrossLine)), ...lengthwiseLines.slice(1)],
    stations: appendReflections([createBox(0, STATION_DEPTH_METERS / length, stationMinY, 1 - stationMinY)]),
  };
}

/** Turf stripes, the 10 ft grid, the start stations and the center line. */
export const TurfLayer = memo(function TurfLayer({projection, isTransparent}: Props) {
  const {fieldColors} = useAppTheme();
  const {stripes, grid, stations} = createMarkings(projection.fieldSize);
  const lineWidth = getLineWidth(projection);
  const lineProps = {fill: 'none', stroke: fieldColors.line, strokeWidth: lineWidth};
  const formatPath = (outlines: Outline[]): string =>
    outlines.map(outline => formatOutline(projection, outline)).join('');

  return (
    <>
      {!isTransparent && <Path d={formatPath([createBox(0, 1)])} fill={fieldColors.turf} />}
      {!isTransparent && <Path d={formatPath(stripes)} fill={fieldColors.turfStripe} />}
      <Path
        d={formatPath(grid)}
        fill="none"
        stroke={isTransparent ? fieldColors.line : fieldColors.grid}
        strokeWidth={lineWidth * 0.7}
      />
      <Path d={formatPath(isTransparent ? [...stations, createBox(0, 1)] : stations)} {...lineProps} />
      <Path
        d={formatPath([createCrossLine(CENTER_LINE_X)])}
        {...lineProps}
        strokeDasharray={[5 * lineWidth, 4 * lineWidth]}
      />
    </>
  );
});
