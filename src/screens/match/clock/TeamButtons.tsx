import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/AppText';
import {FittedLabel} from '../../../components/FittedLabel';
import {Touchable} from '../../../components/Touchable';
import {useScreenLayout} from '../../../components/useScreenLayout';
import type {TeamSide} from '../../../domain/match/matchRecord';
import {CLOCK_CONTROL_SIZE, radius} from '../../../theme/layout';
import {getTeamColor} from '../teamColors';
import {useMatchValue} from '../useMatchValue';
import {useMatchAction} from './useMatchAction';

export const PointButton = observer(function PointButton({team}: {team: TeamSide}) {
  const {label, onPress} = useMatchAction({type: 'scorePoint', team});
  const teamName = useMatchValue(({teamNames}) => teamNames[team]);
  const {isTall} = useScreenLayout();
  return (
    <Touchable
      accessibilityLabel={label}
      accessibilityHint={teamName}
      fill={getTeamColor(team)}
      onPress={onPress}
      style={[styles.button, isTall ? styles.tallButton : styles.regularButton]}
    >
      <AppText variant="button" color="onFill" style={styles.pointLabel}>
        {label}
      </AppText>
      <AppText variant="label" color="onFill" numberOfLines={1}>
        {teamName}
      </AppText>
    </Touchable>
  );
});

export const TimeoutButton = observer(function TimeoutButton({team}: {team: TeamSide}) {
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
      <FittedLabel variant="button" color={getTeamColor(team)} maxLineCount={1} style={styles.timeoutLabel}>
        {label}
      </FittedLabel>
      <AppText variant="label" color="secondaryText">
        {remainingText}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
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
