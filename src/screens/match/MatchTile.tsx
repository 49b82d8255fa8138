import {compareStructural} from 'mobx';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useCallback} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {layoutStyles} from '../../components/layoutStyles';
import {Row} from '../../components/Row';
import {useScreenLayout} from '../../components/useScreenLayout';
import {
  formatMatchTitle,
  formatMatchup,
  formatPointLabel,
  formatTiming,
} from '../../domain/match/matchLabels';
import {DEFAULT_TEAM_NAMES, type TeamNames} from '../../domain/match/matchSetup';
import {joinLabels} from '../../domain/text/joinLabels';
import {formatCountdown} from '../../domain/time/duration';
import {useServices} from '../../services/ServicesContext';
import {CLOCK_CONTROL_SIZE, radius, spacing} from '../../theme/layout';
import {useAppTheme} from '../../theme/useAppTheme';
import {useFocusedQuery} from '../common/useFocusedQuery';
import {useAppNavigation} from '../routes';
import {ScoreLine} from './ScoreLine';
import {useMatchStart} from './useMatchStart';
import {useMatchValue} from './useMatchValue';

const SET_UP_BUTTON_WIDTH = 82;
const PRIMARY_LABELS = {idle: 'Start', running: 'Resume match', ended: 'See result'};

export const MatchTile = observer(function MatchTile() {
  const {matchStore, matchSetupRepository, tapGuard} = useServices();
  const {colors} = useAppTheme();
  const navigation = useAppNavigation();
  const startMatch = useMatchStart();
  const {isNarrow, isTall, fontScale} = useScreenLayout();
  const query = useFocusedQuery(
    useCallback(() => matchSetupRepository.observeSetups(), [matchSetupRepository]),
  );
  const lastSetup = query.value?.lastSetup;
  // Without a basis, Yoga measures a row with a growing child at full width and always wraps it.
  const secondaryActionsWidth = CLOCK_CONTROL_SIZE + spacing.small + SET_UP_BUTTON_WIDTH * fontScale;
  const isIdle = matchStore.status === 'idle';
  const setupText = lastSetup ? joinLabels([formatMatchTitle(lastSetup), formatTiming(lastSetup)]) : ' ';
  const openClock = tapGuard.guardHandler(() => navigation.navigate('MatchClock'));
  const openSetup = (): void => navigation.navigate('MatchSetup');

  function startLastSetup(): void {
    if (lastSetup) startMatch(lastSetup);
    // Match Setup repeats the query, and reports another failure.
    if (query.status === 'error') openSetup();
  }

  return (
    <View style={[styles.tile, {backgroundColor: colors.accent}]}>
      <AppText
        aria-hidden
        variant="display"
        color="accentControl"
        allowFontScaling={false}
        style={[styles.watermark, isNarrow && styles.smallWatermark, isTall && styles.largeWatermark]}
      >
        10
      </AppText>
      <Pressable
        // A screen reader reads the text inside, and has the buttons below for the same actions.
        accessible={false}
        focusable={false}
        importantForAccessibility="no"
        onPress={isIdle ? openSetup : openClock}
        style={({pressed}) => [styles.body, pressed && layoutStyles.pressed]}
      >
        {!isNarrow && (
          <View style={styles.icon}>
            <Icon name="timer-outline" size={30} color="onFill" />
          </View>
        )}
        <AppText role="heading" variant="display" color="onFill" style={isTall && styles.largeTitle}>
          Match
        </AppText>
        {isIdle ? <AppText color="onFill">{setupText}</AppText> : <CurrentScore />}
        {isIdle && lastSetup && <Matchup teamNames={lastSetup.teamNames[0]} />}
      </Pressable>
      <Row align="stretch" style={styles.actions}>
        <Button
          label={PRIMARY_LABELS[matchStore.status]}
          icon={isIdle && !isNarrow ? 'play' : undefined}
          fill="onFill"
          color="accent"
          onPress={isIdle ? startLastSetup : openClock}
          style={styles.primaryAction}
        />
        <Row align="stretch" style={[styles.secondaryAction, {flexBasis: secondaryActionsWidth}]}>
          <Button label="Set up" fill="accentControl" onPress={openSetup} style={styles.secondaryAction} />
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
  );
});

/** Renders nothing for the default names. */
function Matchup({teamNames}: {teamNames: TeamNames}): ReactElement | null {
  if (compareStructural(teamNames, DEFAULT_TEAM_NAMES[0])) return null;
  return (
    <AppText variant="bodyStrong" color="onFill" numberOfLines={1}>
      {formatMatchup(teamNames)}
    </AppText>
  );
}

const CurrentScore = observer(function CurrentScore() {
  const {status, ...scoreProps} = useMatchValue(({setup, deck, match, teamNames}) => ({
    status: match.result
      ? 'Final'
      : joinLabels([
          formatPointLabel(setup, match),
          formatCountdown(match.gameRemainingMs),
          deck.isPaused
            ? 'Paused'
            : deck.timeToHornMs !== null && `Horn in ${formatCountdown(deck.timeToHornMs)}`,
        ]),
    teamNames,
    score: match.score,
  }));
  return (
    <>
      <AppText color="onFill" style={styles.status}>
        {status}
      </AppText>
      <ScoreLine {...scoreProps} color="onFill" />
    </>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    padding: spacing.margin,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  body: {flexGrow: 1, justifyContent: 'flex-end'},
  icon: {flexGrow: 1},
  watermark: {
    position: 'absolute',
    top: -40,
    right: -4,
    paddingRight: spacing.gap,
    fontSize: 172,
    lineHeight: 207,
  },
  smallWatermark: {top: -20, fontSize: 96, lineHeight: 116},
  largeWatermark: {top: -76, paddingRight: spacing.section, fontSize: 340, lineHeight: 408},
  largeTitle: {fontSize: 96, lineHeight: 116},
  status: {fontVariant: ['tabular-nums']},
  actions: {flexWrap: 'wrap', marginTop: spacing.margin},
  primaryAction: {flexGrow: 6},
  secondaryAction: {flexGrow: 1},
  historyAction: {width: CLOCK_CONTROL_SIZE},
});
