import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {IconButton} from '../../../components/IconButton';
import {layoutStyles} from '../../../components/layoutStyles';
import {Row} from '../../../components/Row';
import {Screen} from '../../../components/Screen';
import {isBeforeFirstHorn} from '../../../domain/match/deckState';
import {MODE_TRAITS} from '../../../domain/match/matchModes';
import type {TeamSide} from '../../../domain/match/matchRecord';
import {spacing} from '../../../theme/layout';
import {useAppNavigation} from '../../routes';
import {ChangePointRow} from '../ChangePointRow';
import {UndoButton} from '../UndoButton';
import {useMatchValue} from '../useMatchValue';
import {
  AdjustTool,
  CancelTool,
  EndTool,
  HeaderButtons,
  NoPointTool,
  PauseTool,
  ResetPointTool,
  RestartTool,
  SkipBreakTool,
} from './ClockButtons';
import {BreakDetails, LiveDetails} from './ClockDetails';
import type {ClockLayoutProps} from './ClockLayoutProps';
import {formatClockStatus, getPhaseStyle} from './clockStatus';
import {FlagPanel} from './FlagPanel';
import {MainClock, MatchPhasePill} from './MainClock';
import {TimeoutButton} from './TeamButtons';
import {PointPanel, ScoreCard} from './TeamPanels';
import {WaitingMatchStrip} from './WaitingMatchStrip';

export const LandscapeLayout = observer(function LandscapeLayout({
  onLock,
  onAdjust,
  onChangePoint,
}: ClockLayoutProps) {
  const {isLive, tracksFlag} = useMatchValue(({setup, phase}) => ({
    isLive: phase === 'live',
    tracksFlag: MODE_TRAITS[setup.mode].tracksFlag,
  }));
  const phaseColor = useMatchValue(context => getPhaseStyle(context).color);

  return (
    <Screen backdropColor={phaseColor} isFullWidth>
      <Row gap={spacing.gap} align="stretch" style={styles.columns}>
        <TeamColumn team="A" />
        <View style={styles.centerColumn}>
          <StatusRow onLock={onLock} />
          <WaitingMatchStrip />
          <MainClock />
          {isLive && (tracksFlag ? <FlagPanel isCompact /> : <LiveDetails />)}
          {!isLive && <BreakDetails />}
          {!isLive && <ChangePointRow onPress={onChangePoint} />}
          <Tools onAdjust={onAdjust} />
        </View>
        <TeamColumn team="B" />
      </Row>
    </Screen>
  );
});

/** Two groups of equal width keep "Pause" at the center in every phase. */
const Tools = observer(function Tools({onAdjust}: Pick<ClockLayoutProps, 'onAdjust'>) {
  const {isLive, canCancel} = useMatchValue(({phase, deck}) => ({
    isLive: phase === 'live',
    canCancel: isBeforeFirstHorn(deck),
  }));
  return (
    <Row gap={spacing.tiny} align="stretch">
      <Row gap={spacing.tiny} align="stretch" style={styles.toolGroup}>
        <UndoButton />
        {isLive && <ResetPointTool />}
        <SkipBreakTool />
        <RestartTool />
      </Row>
      <PauseTool />
      <Row gap={spacing.tiny} align="stretch" style={styles.toolGroup}>
        <NoPointTool />
        <AdjustTool onPress={onAdjust} />
        {canCancel ? <CancelTool /> : <EndTool />}
      </Row>
    </Row>
  );
});

const StatusRow = observer(function StatusRow({onLock}: {onLock: () => void}) {
  const navigation = useAppNavigation();
  const statusText = useMatchValue(formatClockStatus);
  return (
    <Row gap={0} style={styles.statusRow}>
      <IconButton icon="arrow-left" accessibilityLabel="Back" onPress={navigation.goBack} />
      <Row justify="center" style={layoutStyles.fill}>
        <MatchPhasePill />
        <AppText variant="caption" color="secondaryText" numberOfLines={2} style={layoutStyles.shrink}>
          {statusText}
        </AppText>
      </Row>
      <HeaderButtons onLock={onLock} />
    </Row>
  );
});

const TeamColumn = observer(function TeamColumn({team}: {team: TeamSide}) {
  const {isLive, hasTimeouts} = useMatchValue(({setup, phase}) => ({
    isLive: phase === 'live',
    hasTimeouts: setup.config.timeoutCount > 0,
  }));
  return (
    <View style={styles.teamColumn}>
      {isLive ? <PointPanel team={team} /> : <ScoreCard team={team} />}
      {!isLive && hasTimeouts && (
        <Row>
          <TimeoutButton team={team} />
        </Row>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  columns: {flexGrow: 1, paddingTop: spacing.gap},
  teamColumn: {width: '17%', gap: 6},
  centerColumn: {flex: 1, gap: 6},
  statusRow: {marginHorizontal: -spacing.small, marginVertical: -spacing.tiny},
  toolGroup: {flex: 1, alignContent: 'stretch', flexWrap: 'wrap'},
});
