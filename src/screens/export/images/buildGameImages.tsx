import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {layoutStyles} from '../../../components/layoutStyles';
import {Row} from '../../../components/Row';
import {PointDiagram} from '../../../components/scouting/PointDiagram';
import {PointLegend} from '../../../components/scouting/PointLegend';
import {RESULT_COLORS} from '../../../components/scouting/resultColors';
import {
  getGridLayout,
  type GridLayout,
  IMAGE_GAP,
  MAX_DIAGRAMS_PER_IMAGE,
} from '../../../domain/export/imageLayout';
import {splitIntoPages} from '../../../domain/export/splitIntoPages';
import type {GameData} from '../../../domain/scouting/eventData';
import {formatResults, RESULT_LABELS, SIDE_LABELS} from '../../../domain/scouting/pointResults';
import type {MarkedPoint} from '../../../domain/scouting/scoutPoint';
import {createFileName} from '../../../domain/text/fileName';
import {joinLabels} from '../../../domain/text/joinLabels';
import type {ExportImage} from '../ExportImage';
import {ImageFrame} from './ImageFrame';
import {FittedText, ImageText} from './ImageText';

const LABEL_SIZE_PER_WIDTH = 0.036;

interface GridOptions {
  points: readonly MarkedPoint[];
  record?: string;
  pageLabel: string | null;
  fileNameSuffix: string;
}

/** Returns no image for a game without points. */
export function buildGameImages(data: GameData): ExportImage[] {
  if (data.points.length === 0) return [];
  const record = data.points.length > 1 ? formatResults(data.points) : undefined;
  return splitIntoPages(data.points, MAX_DIAGRAMS_PER_IMAGE).map(({items, label}) =>
    buildGridImage(data, {
      points: items,
      record,
      pageLabel: label,
      fileNameSuffix: label ?? '',
    }),
  );
}

export function buildPointImage(data: GameData, point: MarkedPoint): ExportImage {
  return buildGridImage(data, {points: [point], pageLabel: null, fileNameSuffix: `Point ${point.number}`});
}

function buildGridImage(data: GameData, {points, fileNameSuffix, ...headerProps}: GridOptions): ExportImage {
  const {event, team, game} = data;
  const grid = getGridLayout(points.length);
  return {
    fileName: createFileName([team.name, game.label, fileNameSuffix], 'png'),
    size: grid.imageSize,
    content: (
      <ImageFrame
        {...headerProps}
        width={grid.imageSize.width}
        context={event.name}
        date={event.date}
        title={team.name}
        subtitle={game.label}
      >
        {splitIntoPages(points, grid.columnCount).map((row, rowIndex) => (
          <Row key={rowIndex} gap={IMAGE_GAP}>
            {row.items.map(point => (
              <GridCell key={point.id} data={data} point={point} grid={grid} />
            ))}
          </Row>
        ))}
        <PointLegend allowFontScaling={false} />
      </ImageFrame>
    ),
  };
}

interface CellProps {
  data: GameData;
  point: MarkedPoint;
  grid: GridLayout;
}

function GridCell({data: {event, team, game}, point, grid}: CellProps): ReactElement {
  const {width, height} = grid.diagramSize;
  return (
    <View>
      <View accessible testID="diagram-header" style={{height: grid.headerHeight}}>
        <Row>
          <ImageText variant="title">Point {point.number}</ImageText>
          <ImageText variant="label" color="secondaryText" style={layoutStyles.fill}>
            {SIDE_LABELS[point.side]}
          </ImageText>
          <ImageText variant="button" color={RESULT_COLORS[point.result]}>
            {RESULT_LABELS[point.result]}
          </ImageText>
        </Row>
        {grid.columnCount > 1 && (
          <FittedText
            text={joinLabels([team.name, game.label])}
            variant="overline"
            color="secondaryText"
            width={width}
            maxFontSize={16}
          />
        )}
      </View>
      <View style={[styles.diagram, grid.diagramSize]}>
        <PointDiagram
          layout={event.layout}
          marks={point}
          width={width}
          maxHeight={height}
          labelFontSize={width * LABEL_SIZE_PER_WIDTH}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: {alignItems: 'center'},
});
