import {observer} from 'mobx-react-lite';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {Row} from '../../components/Row';
import {formatMatchTitle, formatTiming} from '../../domain/match/matchLabels';
import {joinLabels} from '../../domain/text/joinLabels';
import {formatCountdown} from '../../domain/time/duration';
import {useServices} from '../../services/ServicesContext';
import {CLOCK_CONTROL_SIZE, radius, spacing} from '../../theme/layout';
import {useAppTheme} from '../../theme/useAppTheme';
import {useQuery} from '../common/useQuery';
import {useAppNavigation} from '../routes';
import {useMatchStart} from './useMatchStart';
import {useMatchValue} from './useMatchValue';

const SET_UP_BUTTON_WIDTH = 82;
const PRIMARY_LABELS = {idle: 'Start', running: 'Resume match', ended: 'See result'};

export const MatchTile = observer(function MatchTile() {
  const {matchStore, matchSetupRepository, tapGuard} = useServices();
  const {colors} = useAppTheme();
  const navigation = useAppNavigation();
  const startMatch = useMatchStart();
  const lastSetup = useQuery(() => matchSetupRepository.observeSetups(), [matchSetupRepository]).value
    ?.lastSetup;
  // Without a basis, Yoga measures a row with a growing child at full width and always wraps it.
  const secondaryActionsWidth =
    CLOCK_CONTROL_SIZE + spacing.small + SET_UP_BUTTON_WIDTH * useWindowDimensions().fontScale;
  const isIdle = matchStore.status === 'idle';
  const setupText = lastSetup ? joinLabels([formatMatchTitle(lastSetup), formatTiming(lastSetup)]) : ' ';
  const openClock = tapGuard.guardHandler(() => navigation.navigate('MatchClock'));

  return (
    <View style={[styles.tile, {backgroundColor: colors.accent}]}>
      <AppText
        aria-hidden
        variant="display"
        color="accentControl"
        allowFontScaling={false}
        style={styles.watermark}
      >
        10
      </AppText>
      <Icon name="timer-outline" size={30} color="onFill" />
      <View>
        <AppText role="heading" variant="display" color="onFill" numberOfLines={1} adjustsFontSizeToFit>
          Match
        </AppText>
        {isIdle ? <AppText color="onFill">{setupText}</AppText> : <CurrentScore />}
        <Row align="stretch" style={styles.actions}>
          <Button
            label={PRIMARY_LABELS[matchStore.status]}
            icon={isIdle ? 'play' : undefined}
            fill="onFill"
            color="accent"
            onPress={isIdle ? () => lastSetup && startMatch(lastSetup) : openClock}
            style={styles.primaryAction}
          />
          <Row align="stretch" style={[styles.secondaryAction, {flexBasis: secondaryActionsWidth}]}>
            <Button
              label="Set up"
              fill="accentControl"
              onPress={() => navigation.navigate('MatchSetup')}
              style={styles.secondaryAction}
            />
            <IconButton
              icon="history"
              fill="accentControl"
              accessibilityLabel="Match history"
              onPress={() => navigation.navigate('MatchHistory')}
              style={styles.historyAction}
            />
          </Row>
        </Row>
      </View>
    </View>
  );
});

const CurrentScore = observer(function CurrentScore() {
  const text = useMatchValue(({deck, match, teamNames}) =>
    joinLabels([
      match.result ? 'Final' : formatCountdown(match.gameRemainingMs),
      !match.result && deck.isPaused && 'Paused',
      `${teamNames.A} ${match.score.A}–${match.score.B} ${teamNames.B}`,
    ]),
  );
  return (
    <AppText color="onFill" style={styles.score}>
      {text}
    </AppText>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    padding: spacing.margin,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  watermark: {
    position: 'absolute',
    top: -40,
    right: -4,
    paddingRight: spacing.gap,
    fontSize: 172,
    lineHeight: 207,
  },
  score: {fontVariant: ['tabular-nums']},
  actions: {flexWrap: 'wrap', marginTop: spacing.margin},
  primaryAction: {flexGrow: 6},
  secondaryAction: {flexGrow: 1},
  historyAction: {width: CLOCK_CONTROL_SIZE},
});
