import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {ClockDigits} from '../../../components/ClockDigits';
import {FittedLabel} from '../../../components/FittedLabel';
import {Icon} from '../../../components/Icon';
import {layoutStyles} from '../../../components/layoutStyles';
import {Row} from '../../../components/Row';
import {useScreenLayout} from '../../../components/useScreenLayout';
import {formatEndReason, formatWinner} from '../../../domain/match/matchLabels';
import type {TeamSide} from '../../../domain/match/matchRecord';
import type {MatchSummary} from '../../../domain/match/matchResult';
import {spacing} from '../../../theme/layout';
import {useAppTheme} from '../../../theme/useAppTheme';
import {getTeamColor} from '../teamColors';

/** The final scoreboard, under a banner in the winner's color. */
export function ResultCard({match}: {match: MatchSummary}): ReactElement {
  const {colors} = useAppTheme();
  const {isShort} = useScreenLayout();
  return (
    <Card style={styles.card}>
      <Row gap={spacing.gap} style={[styles.section, {backgroundColor: colors[getTeamColor(match.winner)]}]}>
        <Icon name={match.winner ? 'trophy' : 'scale-balance'} size={40} color="onFill" />
        <View style={layoutStyles.fill}>
          <AppText role="heading" variant={isShort ? 'title' : 'headline'} color="onFill">
            {formatWinner(match)}
          </AppText>
          <AppText color="onFill">{formatEndReason(match)}</AppText>
        </View>
      </Row>
      <Row
        accessible
        aria-label={`${match.teamA} ${match.scoreA}, ${match.teamB} ${match.scoreB}`}
        align="stretch"
        style={styles.section}
      >
        <FinalScore match={match} team="A" />
        <View style={[styles.divider, {backgroundColor: colors.outline}]} />
        <FinalScore match={match} team="B" />
      </Row>
    </Card>
  );
}

function FinalScore({match, team}: {match: MatchSummary; team: TeamSide}): ReactElement {
  const {isShort} = useScreenLayout();
  const name = match[`team${team}`];
  return (
    <View style={layoutStyles.fill}>
      <ClockDigits
        role="none"
        text={String(match[`score${team}`])}
        accessibilityLabel={`${name} score`}
        color={match.winner === null || match.winner === team ? 'text' : 'secondaryText'}
        style={isShort ? styles.shortDigits : styles.digits}
      />
      <FittedLabel variant="titleSmall" color={getTeamColor(team)} maxLineCount={3}>
        {name}
      </FittedLabel>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0, overflow: 'hidden'},
  section: {paddingVertical: spacing.gap, paddingHorizontal: spacing.margin},
  divider: {width: 1},
  digits: {height: 84},
  shortDigits: {height: 52},
});
