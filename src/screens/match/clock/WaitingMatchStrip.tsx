import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Card, TouchableCard} from '../../../components/Card';
import {FittedLabel} from '../../../components/FittedLabel';
import {Icon} from '../../../components/Icon';
import {layoutStyles} from '../../../components/layoutStyles';
import {Row} from '../../../components/Row';
import {useScreenLayout} from '../../../components/useScreenLayout';
import {getOtherIndex} from '../../../domain/match/deckState';
import {formatCountdown} from '../../../domain/time/duration';
import {useServices} from '../../../services/ServicesContext';
import {radius, spacing} from '../../../theme/layout';
import {useAppNavigation} from '../../routes';
import {type MatchContext, useMatchValue} from '../useMatchValue';

/** With larger text, the team names need the width of the status word. */
const MAX_STATUS_FONT_SCALE = 1.3;

function selectWaitingMatch({setup, deck}: MatchContext) {
  const matchIndex = getOtherIndex(deck.activeIndex);
  const match = deck.matches[matchIndex];
  return (
    match && {
      matchIndex,
      teamNames: setup.teamNames[matchIndex],
      score: match.score,
      gameTime: formatCountdown(match.gameRemainingMs),
    }
  );
}

/** In split deck, the match that is off the field. Once it has ended, the strip opens its summary. */
export const WaitingMatchStrip = observer(function WaitingMatchStrip() {
  const {matchStore} = useServices();
  const navigation = useAppNavigation();
  const {fontScale} = useScreenLayout();
  const waitingMatch = useMatchValue(selectWaitingMatch);
  if (!waitingMatch) return null;

  const {matchIndex, teamNames, score, gameTime} = waitingMatch;
  const finishedMatch = matchStore.finishedMatches[matchIndex];
  const status = finishedMatch ? 'Final' : 'Waiting';
  const description = `${status}: ${teamNames.A} ${score.A}, ${teamNames.B} ${score.B}`;
  const content = (
    <>
      {fontScale <= MAX_STATUS_FONT_SCALE && (
        <AppText variant="overline" color="secondaryText">
          {status}
        </AppText>
      )}
      <Row gap={6} justify="center" style={layoutStyles.fill}>
        <FittedLabel variant="label" maxLineCount={1} style={layoutStyles.shrink}>
          {teamNames.A}
        </FittedLabel>
        <AppText variant="numberSmall" style={styles.score}>
          {score.A}–{score.B}
        </AppText>
        <FittedLabel variant="label" maxLineCount={1} style={layoutStyles.shrink}>
          {teamNames.B}
        </FittedLabel>
      </Row>
    </>
  );

  return finishedMatch ? (
    <TouchableCard
      accessibilityLabel={description}
      onPress={() => navigation.navigate('MatchSummary', {matchId: finishedMatch.id})}
      style={styles.strip}
    >
      {content}
      <Icon name="chevron-right" color="secondaryText" />
    </TouchableCard>
  ) : (
    <Card accessible aria-label={`${description}, ${gameTime}`} style={styles.strip}>
      {content}
      <AppText variant="numberSmall">{gameTime}</AppText>
    </Card>
  );
});

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 5,
    paddingHorizontal: spacing.gap,
    borderRadius: radius.control,
  },
  score: {flexShrink: 0},
});
