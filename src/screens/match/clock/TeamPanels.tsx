import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {ClockDigits} from '../../../components/ClockDigits';
import {FittedLabel} from '../../../components/FittedLabel';
import {layoutStyles} from '../../../components/layoutStyles';
import {PulseView} from '../../../components/PulseView';
import {Row} from '../../../components/Row';
import {Touchable} from '../../../components/Touchable';
import {useScreenLayout} from '../../../components/useScreenLayout';
import type {TeamSide} from '../../../domain/match/matchRecord';
import {hasMatchPoint} from '../../../domain/match/matchResult';
import {formatCount} from '../../../domain/text/numbers';
import type {ColorName} from '../../../theme/createColors';
import {radius, spacing} from '../../../theme/layout';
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
  const {isShort, isLandscape} = useScreenLayout();
  return (
    <FittedLabel
      variant="titleSmall"
      color={color}
      maxLineCount={isLandscape ? 3 : 1}
      style={[styles.name, isShort && !isLandscape && styles.compactName]}
    >
      {useMatchValue(({teamNames}) => teamNames[team])}
    </FittedLabel>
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
        <FittedLabel variant="label" color={color ? getTeamColor(team) : 'onFill'} maxLineCount={1}>
          Match point
        </FittedLabel>
      </View>
    );
  }
  if (timeoutCount === null) return null;
  return (
    <FittedLabel variant="caption" color={color ?? 'secondaryText'} maxLineCount={1}>
      {timeoutCount === 0 ? 'No timeouts' : formatCount(timeoutCount, 'timeout')}
    </FittedLabel>
  );
});

function CompactScore(props: TeamTextProps): ReactElement {
  return (
    <Row gap={0} align="stretch">
      <View style={styles.compactLabels}>
        <TeamName {...props} />
        <TeamStatus {...props} />
      </View>
      <View style={styles.compactScore}>
        <TeamScore {...props} />
      </View>
    </Row>
  );
}

export function ScoreCard({team, isCompact}: TeamProps & {isCompact?: boolean}): ReactElement {
  const {colors} = useAppTheme();
  return (
    <Card style={[styles.panel, isCompact && styles.compactPanel]}>
      <View style={[styles.stripe, {backgroundColor: colors[getTeamColor(team)]}]} />
      {isCompact ? (
        <CompactScore team={team} />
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

function usePointPanelProps(team: TeamSide) {
  const {label, onPress} = useMatchAction({type: 'scorePoint', team});
  const scoreText = useMatchValue(({teamNames, match}) => `${teamNames[team]} has ${match.score[team]}`);
  return {accessibilityLabel: label, accessibilityHint: scoreText, fill: getTeamColor(team), onPress};
}

/** The score card and the point button in one, for a short screen in portrait. */
export const CompactPointPanel = observer(function CompactPointPanel({team}: TeamProps) {
  const touchableProps = usePointPanelProps(team);
  return (
    <Touchable {...touchableProps} style={[styles.panel, styles.compactPanel]}>
      <CompactScore team={team} color="onFill" />
      <AppText variant="button" color="onFill" isCentered style={styles.compactAction}>
        {touchableProps.accessibilityLabel}
      </AppText>
    </Touchable>
  );
});

/** The score card and the point button in one, for landscape. */
export const PointPanel = observer(function PointPanel({team}: TeamProps) {
  const touchableProps = usePointPanelProps(team);
  return (
    <Touchable {...touchableProps} style={styles.panel}>
      <TeamName team={team} color="onFill" />
      <TeamScore team={team} color="onFill" />
      <View style={styles.panelFooter}>
        <TeamStatus team={team} color="onFill" />
        <AppText variant="button" color="onFill" isCentered>
          {touchableProps.accessibilityLabel}
        </AppText>
      </View>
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
  compactName: {fontSize: 18, lineHeight: 22},
  compactAction: {fontSize: 26, lineHeight: 32},
  compactPanel: {gap: 0, alignItems: 'stretch', paddingTop: spacing.small, paddingBottom: spacing.tiny},
  compactLabels: {flex: 1, alignItems: 'flex-start', justifyContent: 'center'},
  compactScore: {width: 32, minHeight: 40},
  panelFooter: {alignItems: 'center', gap: spacing.tiny},
  stripe: {position: 'absolute', top: 0, right: 0, left: 0, height: 4},
  name: {maxWidth: '100%'},
  score: {flex: 1, alignSelf: 'stretch', maxHeight: 120},
  badge: {paddingHorizontal: 6, paddingVertical: 1, borderRadius: radius.pill},
});
