import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {FittedLabel} from '../../components/FittedLabel';
import {Row} from '../../components/Row';
import {useScreenLayout} from '../../components/useScreenLayout';
import {type FlagSegment, getFlagHoldMs} from '../../domain/match/flagHold';
import type {TeamSide} from '../../domain/match/matchRecord';
import {formatDuration} from '../../domain/time/duration';
import {radius, spacing} from '../../theme/layout';
import {useAppTheme} from '../../theme/useAppTheme';
import {getTeamColor} from './teamColors';

interface Props {
  segments: readonly FlagSegment[];
  isCompact?: boolean;
}

/** Both teams' hold times, on either side of a bar of `segments`. */
export function FlagHoldBar({segments, isCompact}: Props): ReactElement {
  const {colors} = useAppTheme();
  const {isNarrow} = useScreenLayout();

  function renderHoldTime(team: TeamSide): ReactElement {
    const holdTime = formatDuration(getFlagHoldMs(segments, team));
    return (
      <AppText
        aria-label={`Flag time ${team}, ${holdTime}`}
        variant={isCompact || isNarrow ? 'number' : 'numberLarge'}
        color={getTeamColor(team)}
      >
        {holdTime}
      </AppText>
    );
  }

  return (
    <Row gap={spacing.gap}>
      {renderHoldTime('A')}
      <View style={styles.center}>
        <FittedLabel variant="overline" color="secondaryText" maxLineCount={1}>
          Flag held
        </FittedLabel>
        <View style={[styles.bar, {backgroundColor: colors.outline}]}>
          {segments.map(({holder, durationMs}, index) => (
            <View
              key={index}
              style={{
                flexGrow: durationMs,
                backgroundColor: colors[holder ? getTeamColor(holder) : 'outline'],
              }}
            />
          ))}
        </View>
      </View>
      {renderHoldTime('B')}
    </Row>
  );
}

const styles = StyleSheet.create({
  center: {flex: 1, gap: 3},
  bar: {flexDirection: 'row', height: 10, borderRadius: radius.pill, overflow: 'hidden'},
});
