import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Row} from '../../../components/Row';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {useScreenLayout} from '../../../components/useScreenLayout';
import {formatMatchTitle, formatProgress} from '../../../domain/match/matchLabels';
import {MODE_TRAITS} from '../../../domain/match/matchModes';
import {spacing} from '../../../theme/layout';
import {useAppNavigation} from '../../routes';
import {LastPointRow} from '../LastPointRow';
import {ScoreLine} from '../ScoreLine';
import {UndoButton} from '../UndoButton';
import {useMatchValue} from '../useMatchValue';
import {
  AdjustTool,
  EndTool,
  HeaderButtons,
  NoPointTool,
  PauseButton,
  PauseTool,
  ResetPointTool,
  RestartTool,
  SkipBreakButton,
  SkipBreakTool,
} from './ClockButtons';
import {BreakDetails, LiveDetails} from './ClockDetails';
import type {ClockLayoutProps} from './ClockLayoutProps';
import {FlagPanel} from './FlagPanel';
import {getPhaseStyle, MainClock, MatchPhasePill} from './MainClock';
import {NextMatchLabel} from './NextMatchLabel';
import {PointButton, ScoreCard, TimeoutButton} from './TeamPanels';
import {WaitingMatchStrip} from './WaitingMatchStrip';

export const PortraitLayout = observer(function PortraitLayout(props: ClockLayoutProps) {
  const navigation = useAppNavigation();
  const {isShort} = useScreenLayout();
  const {title, subtitle, isLive, hasFlagPanel} = useMatchValue(({setup, match, phase}) => ({
    title: formatMatchTitle(setup),
    subtitle: formatProgress(setup, match),
    isLive: phase === 'live',
    hasFlagPanel: phase === 'live' && MODE_TRAITS[setup.mode].tracksFlag,
  }));
  const phaseColor = useMatchValue(context => getPhaseStyle(context).color);

  return (
    <Screen
      backdropColor={phaseColor}
      header={
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          onBack={navigation.goBack}
          actions={<HeaderButtons onLock={props.onLock} />}
        />
      }
    >
      <View style={[styles.body, isShort && styles.shortBody]}>
        <WaitingMatchStrip />
        <View style={[styles.clock, isShort && styles.shortClock]}>
          <MatchPhasePill />
          <NextMatchLabel />
          <MainClock />
          {!hasFlagPanel && (isLive ? <LiveDetails /> : <BreakDetails />)}
        </View>
        {hasFlagPanel ? <FlagScoreboard /> : <ScoreCards />}
        {isLive ? <LiveControls /> : <BreakControls {...props} />}
        <Tools {...props} />
      </View>
    </Screen>
  );
});

function ScoreCards(): ReactElement {
  const {isShort} = useScreenLayout();
  return (
    <Row align="stretch" style={!isShort && styles.scoreCards}>
      <ScoreCard team="A" isCompact={isShort} />
      <ScoreCard team="B" isCompact={isShort} />
    </Row>
  );
}

const FlagScoreboard = observer(function FlagScoreboard() {
  const {isShort} = useScreenLayout();
  return (
    <>
      <ScoreLine {...useMatchValue(({teamNames, match}) => ({teamNames, score: match.score}))} />
      <FlagPanel isCompact={isShort} />
    </>
  );
});

function LiveControls(): ReactElement {
  const {isShort} = useScreenLayout();
  return (
    <>
      <Row align="stretch">
        <PointButton team="A" />
        <PointButton team="B" />
      </Row>
      <Row align="stretch" style={styles.wrappingRow}>
        <PauseButton size={isShort ? 'medium' : 'large'} style={styles.pauseButton} />
        <RestartTool />
        <NoPointTool />
      </Row>
    </>
  );
}

const BreakControls = observer(function BreakControls({onChangePoint}: ClockLayoutProps) {
  const {isShort} = useScreenLayout();
  const {isBreak, hasTimeouts, isSplitDeck} = useMatchValue(({setup, phase}) => ({
    isBreak: phase !== 'countdown',
    hasTimeouts: setup.config.timeoutCount > 0,
    isSplitDeck: setup.isSplitDeck,
  }));
  const isOneRow = hasTimeouts && (isShort || isSplitDeck);
  return (
    <>
      <LastPointRow onPress={onChangePoint} />
      {isBreak && hasTimeouts && (
        <Row align="stretch">
          <TimeoutButton team="A" />
          {isOneRow && <SkipBreakTool />}
          <TimeoutButton team="B" />
        </Row>
      )}
      {isBreak && !isOneRow && <SkipBreakButton size="large" />}
      {!isBreak && <PauseButton size="large" />}
    </>
  );
});

const Tools = observer(function Tools({onAdjust}: ClockLayoutProps) {
  const phase = useMatchValue(context => context.phase);
  return (
    <Row align="stretch">
      <UndoButton />
      {phase === 'live' && <ResetPointTool />}
      {(phase === 'pointBreak' || phase === 'halftime') && <PauseTool />}
      <AdjustTool onPress={onAdjust} />
      <EndTool />
    </Row>
  );
});

const styles = StyleSheet.create({
  body: {flexGrow: 1, gap: spacing.gap, paddingTop: spacing.small},
  shortBody: {gap: 6, paddingTop: 0},
  clock: {flexGrow: 4, gap: spacing.small},
  shortClock: {gap: 2},
  scoreCards: {flexGrow: 1, minHeight: 136, maxHeight: 230},
  wrappingRow: {flexWrap: 'wrap'},
  pauseButton: {flexGrow: 6},
});
