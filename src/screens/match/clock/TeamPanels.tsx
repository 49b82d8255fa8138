import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {ClockDigits} from '../../../components/ClockDigits';
import {layoutStyles} from '../../../components/layoutStyles';
import {PulseView} from '../../../components/PulseView';
import {Row} from '../../../components/Row';
import {Touchable} from '../../../components/Touchable';
import {useScreenLayout} from '../../../components/useScreenLayout';
import type {TeamSide} from '../../../domain/match/matchRecord';
import {hasMatchPoint} from '../../../domain/match/matchResult';
import {formatCount} from '../../../domain/text/numbers';
import type {ColorName} from '../../../theme/createColors';
import {CLOCK_CONTROL_SIZE, radius, spacing} from '../../../theme/layout';
import {useAppTheme} from '../../../theme/useAppTheme';
import {getTeamColor} from '../teamColors';
import {useMatchValue} from '../useMatchValue';
import {useMatchAction} from './useMatchAction';

interface TeamProps {
  team: TeamSide;
}

interface TeamTextProps extends TeamProps {
  /** Overrides the color on a filled panel. */
  color?: ColorName;
}

const TeamName = observer(function TeamName({team, color = getTeamColor(team)}: TeamTextProps) {
  return (
    <AppText variant="titleSmall" color={color} numberOfLines={1} style={styles.name}>
      {useMatchValue(({teamNames}) => teamNames[team])}
    </AppText>
  );
});

const TeamScore = observer(function TeamScore({team, color}: TeamTextProps) {
  const {name, score} = useMatchValue(({teamNames, match}) => ({
    name: teamNames[team],
    score: match.score[team],
  }));
  return (
    <PulseView value={score} style={styles.score}>
      <ClockDigits
        role="none"
        text={String(score)}
        accessibilityLabel={`${name} score`}
        color={color}
        style={layoutStyles.fill}
      />
    </PulseView>
  );
});

/** "Match point" when the team is one point from winning, and otherwise its timeouts. */
const TeamStatus = observer(function TeamStatus({team, color}: TeamTextProps) {
  const {colors} = useAppTheme();
  const {isMatchPoint, timeoutCount} = useMatchValue(({setup, match}) => ({
    isMatchPoint: hasMatchPoint(setup.config, match.score, team),
    timeoutCount: setup.config.timeoutCount > 0 ? match.remainingTimeouts[team] : null,
  }));

  if (isMatchPoint) {
    return (
      <View style={[styles.badge, {backgroundColor: colors[color ?? 'text']}]}>
        <AppText variant="label" color={color ? getTeamColor(team) : 'onFill'}>
          Match point
        </AppText>
      </View>
    );
  }
  if (timeoutCount === null) return null;
  return (
    <AppText variant="caption" color={color ?? 'secondaryText'} numberOfLines={1}>
      {timeoutCount === 0 ? 'No timeouts' : formatCount(timeoutCount, 'timeout')}
    </AppText>
  );
});

export function ScoreCard({team, isCompact}: TeamProps & {isCompact?: boolean}): ReactElement {
  const {colors} = useAppTheme();
  return (
    <Card style={[styles.panel, isCompact && styles.compactPanel]}>
      <View style={[styles.stripe, {backgroundColor: colors[getTeamColor(team)]}]} />
      {isCompact ? (
        <Row gap={0} align="stretch">
          <View style={styles.compactLabels}>
            <TeamName team={team} />
            <TeamStatus team={team} />
          </View>
          <View style={styles.compactScore}>
            <TeamScore team={team} />
          </View>
        </Row>
      ) : (
        <>
          <TeamName team={team} />
          <TeamScore team={team} />
          <TeamStatus team={team} />
        </>
      )}
    </Card>
  );
}

/** The score card and the point button in one, for landscape. */
export const PointPanel = observer(function PointPanel({team}: TeamProps) {
  const {label, onPress} = useMatchAction({type: 'scorePoint', team});
  const scoreText = useMatchValue(({teamNames, match}) => `${teamNames[team]} has ${match.score[team]}`);
  return (
    <Touchable
      accessibilityLabel={label}
      accessibilityHint={scoreText}
      fill={getTeamColor(team)}
      onPress={onPress}
      style={styles.panel}
    >
      <TeamName team={team} color="onFill" />
      <TeamScore team={team} color="onFill" />
      <View style={styles.panelFooter}>
        <TeamStatus team={team} color="onFill" />
        <AppText variant="button" color="onFill" isCentered>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
});

export const PointButton = observer(function PointButton({team}: TeamProps) {
  const {label, onPress} = useMatchAction({type: 'scorePoint', team});
  const teamName = useMatchValue(({teamNames}) => teamNames[team]);
  const {isShort, isTall} = useScreenLayout();
  return (
    <Touchable
      accessibilityLabel={label}
      accessibilityHint={teamName}
      fill={getTeamColor(team)}
      onPress={onPress}
      style={[styles.button, !isShort && styles.regularButton, isTall && styles.tallButton]}
    >
      <AppText
        variant="button"
        color="onFill"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.pointLabel}
      >
        {label}
      </AppText>
      <AppText variant="label" color="onFill" numberOfLines={1}>
        {teamName}
      </AppText>
    </Touchable>
  );
});

export const TimeoutButton = observer(function TimeoutButton({team}: TeamProps) {
  const {label, ...actionProps} = useMatchAction({type: 'callTimeout', team});
  const remainingText = useMatchValue(({match}) => `${match.remainingTimeouts[team]} left`);
  return (
    <Touchable
      {...actionProps}
      accessibilityLabel={label}
      accessibilityHint={remainingText}
      fill="control"
      style={[styles.button, styles.timeoutButton]}
    >
      <AppText
        variant="button"
        color={getTeamColor(team)}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.timeoutLabel}
      >
        {label}
      </AppText>
      <AppText variant="label" color="secondaryText">
        {remainingText}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-around',
    gap: spacing.small,
    paddingVertical: spacing.gap,
    paddingHorizontal: spacing.small,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  compactPanel: {alignItems: 'stretch', paddingTop: spacing.small, paddingBottom: spacing.tiny},
  compactLabels: {flex: 1, alignItems: 'flex-start', justifyContent: 'center'},
  compactScore: {width: 32, minHeight: 40},
  panelFooter: {alignItems: 'center', gap: spacing.tiny},
  stripe: {position: 'absolute', top: 0, right: 0, left: 0, height: 4},
  name: {maxWidth: '100%'},
  score: {flex: 1, alignSelf: 'stretch', maxHeight: 120},
  badge: {paddingHorizontal: 6, paddingVertical: 1, borderRadius: radius.pill},
  button: {
    flex: 1,
    minHeight: CLOCK_CONTROL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 6,
    borderRadius: radius.button,
  },
  regularButton: {minHeight: 96},
  tallButton: {minHeight: 200},
  pointLabel: {fontSize: 30, lineHeight: 36},
  timeoutButton: {flexBasis: 88},
  timeoutLabel: {letterSpacing: 0.5, fontSize: 17, lineHeight: 21},
});
