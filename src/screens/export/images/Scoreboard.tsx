import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {layoutStyles} from '../../../components/layoutStyles';
import {Row} from '../../../components/Row';
import {SCOREBOARD_HEIGHT, SINGLE_COLUMN_WIDTH} from '../../../domain/export/imageLayout';
import {getTeamNames, listMatchStats} from '../../../domain/match/matchLabels';
import {MODE_TRAITS} from '../../../domain/match/matchModes';
import {TEAM_SIDES, type TeamSide} from '../../../domain/match/matchRecord';
import type {MatchSummary} from '../../../domain/match/matchResult';
import {formatDuration} from '../../../domain/time/duration';
import {radius, spacing} from '../../../theme/layout';
import {useAppTheme} from '../../../theme/useAppTheme';
import {getTeamColor} from '../../match/teamColors';
import {FittedText, ImageText} from './ImageText';

const TEAM_NAME_WIDTH = SINGLE_COLUMN_WIDTH / 2 - 2 * spacing.gap;

export function Scoreboard({match}: {match: MatchSummary}): ReactElement {
  return (
    <View style={styles.scoreboard}>
      <Row gap={spacing.gap} align="stretch" style={layoutStyles.fill}>
        {TEAM_SIDES.map(team => (
          <TeamScore key={team} match={match} team={team} />
        ))}
      </Row>
      <Row>
        {listMatchStats(match).map(({label, value}) => (
          <View key={label} style={layoutStyles.fill}>
            <ImageText variant="number" isCentered>
              {value}
            </ImageText>
            <ImageText variant="label" color="secondaryText" isCentered>
              {label}
            </ImageText>
          </View>
        ))}
      </Row>
    </View>
  );
}

function TeamScore({match, team}: {match: MatchSummary; team: TeamSide}): ReactElement {
  const {colors} = useAppTheme();
  return (
    <View style={[styles.panel, {backgroundColor: colors[getTeamColor(team)]}]}>
      <FittedText
        text={getTeamNames(match)[team]}
        variant="title"
        color="onFill"
        width={TEAM_NAME_WIDTH}
        maxFontSize={26}
        isCentered
      />
      <ImageText variant="numberLarge" color="onFill" style={styles.score}>
        {match[`score${team}`]}
      </ImageText>
      {MODE_TRAITS[match.mode].tracksFlag && (
        <ImageText variant="bodyStrong" color="onFill">
          Flag held {formatDuration(match[`flagHold${team}Ms`])}
        </ImageText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scoreboard: {height: SCOREBOARD_HEIGHT, gap: spacing.gap},
  panel: {flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.card},
  score: {fontSize: 90, lineHeight: 108},
});
