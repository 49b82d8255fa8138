// Lengths are in layout points, and depend only on the number of diagrams or rows.
import type {Size} from '../field/geometry';

const PIXELS_PER_POINT = 2;

export const IMAGE_MARGIN = 24;
export const IMAGE_GAP = 16;
export const IMAGE_HEADER_HEIGHT = 120;
/** The content width of every image with one column. */
export const SINGLE_COLUMN_WIDTH = 492;

/** Chat apps reduce an image to about 1,600 px. With more diagrams, their labels would fall below 14 px. */
export const MAX_DIAGRAMS_PER_IMAGE = 6;
const MAX_COLUMN_COUNT = 3;
const GRID_COLUMN_WIDTH = 340;
/** Height ÷ width of a tournament field. A field of other proportions is fitted into the same box. */
const DIAGRAM_ASPECT_RATIO = 1.25;
const DIAGRAM_HEADER_HEIGHT = 54;
/** A single diagram has one line, because the image's header directly above it names the team and the game. */
const SINGLE_DIAGRAM_HEADER_HEIGHT = 38;
const LEGEND_HEIGHT = 20;
const TWO_LINE_LEGEND_HEIGHT = 46;

export const REPORT_DIAGRAM_SIZE: Size = {width: SINGLE_COLUMN_WIDTH, height: 345};
export const REPORT_CAPTION_HEIGHT = 54;
export const REPORT_ROW_HEIGHT = 58;

export const MAX_MATCH_ROWS_PER_IMAGE = 18;
export const SCOREBOARD_HEIGHT = 244;
export const MATCH_ROW_HEIGHT = 40;

export function getPixelSize({width, height}: Size): Size {
  return {width: width * PIXELS_PER_POINT, height: height * PIXELS_PER_POINT};
}

/** Adds the margins and the header to content whose sections are stacked with a gap above each. */
function getImageSize(contentWidth: number, sectionHeights: readonly number[]): Size {
  const contentHeight = sectionHeights.reduce((sum, height) => sum + IMAGE_GAP + height, IMAGE_HEADER_HEIGHT);
  return {width: contentWidth + 2 * IMAGE_MARGIN, height: contentHeight + IMAGE_MARGIN};
}

export interface GridLayout {
  columnCount: number;
  headerHeight: number;
  diagramSize: Size;
  imageSize: Size;
}

/** `diagramCount` is 1 to MAX_DIAGRAMS_PER_IMAGE. */
export function getGridLayout(diagramCount: number): GridLayout {
  const rowCount = Math.ceil(diagramCount / MAX_COLUMN_COUNT);
  const columnCount = Math.ceil(diagramCount / rowCount);
  const width = columnCount === 1 ? SINGLE_COLUMN_WIDTH : GRID_COLUMN_WIDTH;
  const height = width * DIAGRAM_ASPECT_RATIO;
  const headerHeight = diagramCount === 1 ? SINGLE_DIAGRAM_HEADER_HEIGHT : DIAGRAM_HEADER_HEIGHT;
  const rowHeights = Array.from({length: rowCount}, () => headerHeight + height);
  const legendHeight = columnCount < MAX_COLUMN_COUNT ? TWO_LINE_LEGEND_HEIGHT : LEGEND_HEIGHT;
  return {
    columnCount,
    headerHeight,
    diagramSize: {width, height},
    imageSize: getImageSize(columnCount * (width + IMAGE_GAP) - IMAGE_GAP, [...rowHeights, legendHeight]),
  };
}

export function getReportImageSize(rowCount: number): Size {
  const breakoutHeight = REPORT_CAPTION_HEIGHT + REPORT_DIAGRAM_SIZE.height;
  return getImageSize(SINGLE_COLUMN_WIDTH, [breakoutHeight, rowCount * REPORT_ROW_HEIGHT]);
}

export function getMatchImageSize(rowCount: number): Size {
  return getImageSize(SINGLE_COLUMN_WIDTH, [SCOREBOARD_HEIGHT, rowCount * MATCH_ROW_HEIGHT]);
}
