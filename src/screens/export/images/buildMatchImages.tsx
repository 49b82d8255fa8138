import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {layoutStyles} from '../../../components/layoutStyles';
import {Row} from '../../../components/Row';
import {
  getMatchImageSize,
  MATCH_ROW_HEIGHT,
  MAX_MATCH_ROWS_PER_IMAGE,
} from '../../../domain/export/imageLayout';
import {splitIntoPages} from '../../../domain/export/splitIntoPages';
import {formatEndReason, formatMatchTitle, formatWinner} from '../../../domain/match/matchLabels';
import {buildPointLog, isScoreAdjusted, type PointLogEntry} from '../../../domain/match/pointLog';
import {createFileName} from '../../../domain/text/fileName';
import {joinLabels} from '../../../domain/text/joinLabels';
import {toLocalDate} from '../../../domain/time/localDate';
import type {FinishedMatch} from '../../../stores/match/MatchRecordWriter';
import {spacing} from '../../../theme/layout';
import {useAppTheme} from '../../../theme/useAppTheme';
import {getTeamColor} from '../../match/teamColors';
import type {ExportImage} from '../ExportImage';
import {ImageFrame} from './ImageFrame';
import {FittedText, ImageText} from './ImageText';
import {Scoreboard} from './Scoreboard';

const WINNER_NAME_WIDTH = 170;

/** Each image repeats the scoreboard above its part of the point log. */
export function buildMatchImages(match: FinishedMatch): ExportImage[] {
  const date = toLocalDate(match.startedAt);
  return splitIntoPages(buildPointLog(match), MAX_MATCH_ROWS_PER_IMAGE).map(page => {
    const size = getMatchImageSize(page.items.length);
    return {
      fileName: createFileName([match.teamA, 'vs', match.teamB, date, page.label ?? ''], 'png'),
      size,
      content: (
        <ImageFrame
          width={size.width}
          context={formatMatchTitle(match)}
          date={date}
          title={formatWinner(match)}
          subtitle={joinLabels([
            formatEndReason(match),
            isScoreAdjusted(match) && 'Score includes corrections',
          ])}
          pageLabel={page.label}
        >
          <Scoreboard match={match} />
          <View>
            {page.items.map(entry => (
              <PointLogRow key={entry.number} entry={entry} />
            ))}
          </View>
        </ImageFrame>
      ),
    };
  });
}

function PointLogRow({entry: {number, winner, title, detail, score}}: {entry: PointLogEntry}): ReactElement {
  const {colors} = useAppTheme();
  return (
    <Row style={[styles.row, {borderColor: colors.outline}]}>
      <View style={[styles.number, {backgroundColor: colors[getTeamColor(winner)]}]}>
        <ImageText variant="numberSmall" color="onFill" isCentered>
          {number}
        </ImageText>
      </View>
      <FittedText text={title} variant="overline" width={WINNER_NAME_WIDTH} maxFontSize={20} />
      <ImageText variant="label" color="secondaryText" style={layoutStyles.fill}>
        {detail}
      </ImageText>
      <ImageText variant="number">
        {score.A}–{score.B}
      </ImageText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {height: MATCH_ROW_HEIGHT, borderTopWidth: 1},
  number: {width: 34, paddingVertical: 2, borderRadius: spacing.small},
});
