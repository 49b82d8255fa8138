import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';

import {spacing} from '../../theme/layout';
import {AppText} from '../AppText';
import {Row} from '../Row';
import {BreakPath, EliminationGapLine, LaneLine, SecondaryArrow} from './MarkShapes';
import {EliminationBadge} from './PlayerMarker';

const LINE = {start: {x: 1, y: 9}, end: {x: 27, y: 9}, strokeWidth: 2};
const BADGE_SIZE = 15;

function LineSample({children}: {children: ReactNode}): ReactElement {
  return (
    <Svg width={36} height={18}>
      {children}
    </Svg>
  );
}

const SYMBOLS_BY_LABEL = {
  'Lane, kill': (
    <LineSample>
      <LaneLine {...LINE} outcome="kill" />
    </LineSample>
  ),
  'Lane, no effect': (
    <LineSample>
      <LaneLine {...LINE} outcome="none" />
    </LineSample>
  ),
  'Run-and-gun': (
    <LineSample>
      <BreakPath {...LINE} control={LINE.start} isRunAndGun />
    </LineSample>
  ),
  Secondary: (
    <LineSample>
      <SecondaryArrow {...LINE} />
    </LineSample>
  ),
  'Out on the break': <EliminationBadge size={BADGE_SIZE} isOnBreak />,
  'Out later': <EliminationBadge size={BADGE_SIZE} isOnBreak={false} />,
  'Shot here': (
    <LineSample>
      <EliminationGapLine {...LINE} />
    </LineSample>
  ),
};

/** Explains the symbols of PointDiagram. Pass `allowFontScaling={false}` in an exported image. */
export function PointLegend({allowFontScaling = true}: {allowFontScaling?: boolean}): ReactElement {
  return (
    <View aria-hidden style={styles.legend}>
      {Object.entries(SYMBOLS_BY_LABEL).map(([label, symbol]) => (
        <Row key={label} gap={6}>
          {symbol}
          <AppText variant="caption" color="secondaryText" allowFontScaling={allowFontScaling}>
            {label}
          </AppText>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.margin, rowGap: spacing.small},
});
