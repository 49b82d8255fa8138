import {observer} from 'mobx-react-lite';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Row} from '../../../components/Row';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {useScreenLayout} from '../../../components/useScreenLayout';
import {formatMatchTitle} from '../../../domain/match/matchLabels';
import {MODE_TRAITS} from '../../../domain/match/matchModes';
import {CLOCK_CONTROL_SIZE, spacing} from '../../../theme/layout';
import {useAppNavigation} from '../../routes';
import {ChangePointRow} from '../ChangePointRow';
import {ScoreLine} from '../ScoreLine';
import {useMatchValue} from '../useMatchValue';
import {
  AdjustTool,
  HeaderButtons,
  NoPointTool,
  ResetPointTool,
  RestartTool,
  SkipBreakButton,
  SkipBreakTool,
} from './ClockButtons';
import {BreakDetails, LiveDetails} from './ClockDetails';
import type {ClockLayoutProps} from './ClockLayoutProps';
import {formatClockStatus, getPhaseStyle} from './clockStatus';
import {FlagPanel} from './FlagPanel';
import {MainClock, MatchPhasePill} from './MainClock';
import {PauseRow} from './PauseRow';
import {PointButton, TimeoutButton} from './TeamButtons';
import {CompactPointPanel, ScoreCard} from './TeamPanels';
import {WaitingMatchStrip} from './WaitingMatchStrip';

const SHORT_GAP = 6;

export const PortraitLayout = observer(function PortraitLayout(props: ClockLayoutProps) {
  const {isShort} = useScreenLayout();
  const {isLive, hasFlagPanel} = useMatchValue(({setup, phase}) => ({
    isLive: phase === 'live',
    hasFlagPanel: phase === 'live' && MODE_TRAITS[setup.mode].tracksFlag,
  }));
  const phaseColor = useMatchValue(context => getPhaseStyle(context).color);
  // On a short screen the point buttons show the score, which leaves the height to the digits.
  const hasScoreboard = !isLive || !isShort;

  return (
    <Screen
      backdropColor={phaseColor}
      header={<ClockHeader onLock={props.onLock} />}
      footer={<PauseRow />}
      footerGap={isShort ? SHORT_GAP : spacing.gap}
    >
      <View style={[styles.body, isShort && styles.shortBody]}>
        <WaitingMatchStrip />
        <View style={[styles.clock, isShort && styles.shortClock]}>
          <MatchPhasePill />
          <MainClock />
          {!hasFlagPanel && (isLive ? <LiveDetails /> : <BreakDetails />)}
        </View>
        {hasScoreboard && (hasFlagPanel ? <CurrentScoreLine /> : <ScoreCards />)}
        {hasFlagPanel && <FlagPanel isCompact={isShort} />}
        {isLive ? <LiveControls {...props} /> : <BreakControls {...props} />}
      </View>
    </Screen>
  );
});

const ClockHeader = observer(function ClockHeader({onLock}: Pick<ClockLayoutProps, 'onLock'>) {
  const navigation = useAppNavigation();
  const title = useMatchValue(({setup}) => formatMatchTitle(setup));
  const subtitle = useMatchValue(formatClockStatus);
  return (
    <ScreenHeader
      title={title}
      subtitle={subtitle}
      onBack={navigation.goBack}
      actions={<HeaderButtons onLock={onLock} />}
    />
  );
});

const ScoreCards = memo(function ScoreCards() {
  const {isShort} = useScreenLayout();
  return (
    <Row align="stretch" style={!isShort && styles.scoreCards}>
      <ScoreCard team="A" isCompact={isShort} />
      <ScoreCard team="B" isCompact={isShort} />
    </Row>
  );
});

const CurrentScoreLine = observer(function CurrentScoreLine() {
  return <ScoreLine {...useMatchValue(({teamNames, match}) => ({teamNames, score: match.score}))} />;
});

function LiveControls({onAdjust}: ClockLayoutProps): ReactElement {
  const TeamButton = useScreenLayout().isShort ? CompactPointPanel : PointButton;
  return (
    <>
      <Row align="stretch">
        <TeamButton team="A" />
        <TeamButton team="B" />
      </Row>
      <Row align="stretch">
        <ResetPointTool />
        <RestartTool />
        <NoPointTool />
        <AdjustTool onPress={onAdjust} />
      </Row>
    </>
  );
}

const BreakControls = observer(function BreakControls({onChangePoint, onAdjust}: ClockLayoutProps) {
  const {isShort} = useScreenLayout();
  const {isBreak, hasTimeouts, isSplitDeck} = useMatchValue(({setup, phase}) => ({
    isBreak: phase !== 'countdown',
    hasTimeouts: setup.config.timeoutCount > 0,
    isSplitDeck: setup.isSplitDeck,
  }));
  const isOneRow = hasTimeouts && (isShort || isSplitDeck);

  return (
    <>
      <Row align="stretch">
        <ChangePointRow onPress={onChangePoint} style={styles.changeRow} />
        <AdjustTool onPress={onAdjust} style={styles.adjustTool} />
      </Row>
      {isBreak && hasTimeouts && (
        <Row align="stretch">
          <TimeoutButton team="A" />
          {isOneRow && <SkipBreakTool />}
          <TimeoutButton team="B" />
        </Row>
      )}
      {isBreak && !isOneRow && <SkipBreakButton size="large" />}
    </>
  );
});

const styles = StyleSheet.create({
  body: {flexGrow: 1, gap: spacing.gap, paddingTop: spacing.small},
  shortBody: {gap: SHORT_GAP, paddingTop: 0},
  clock: {flexGrow: 4, gap: spacing.small},
  shortClock: {gap: spacing.tiny},
  scoreCards: {flexGrow: 1, minHeight: 136, maxHeight: 230},
  changeRow: {flex: 20},
  adjustTool: {flexBasis: CLOCK_CONTROL_SIZE, minHeight: CLOCK_CONTROL_SIZE},
});
