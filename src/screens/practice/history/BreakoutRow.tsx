import type {ReactElement} from 'react';

import {RankingRow} from '../../../components/charts/RankingRow';
import {Touchable} from '../../../components/Touchable';
import type {Breakout} from '../../../domain/practice/breakouts';
import {formatAverageDuration, formatWinPercent, getWinShare} from '../../../domain/practice/practiceStats';
import {joinLabels} from '../../../domain/text/joinLabels';
import {formatCount} from '../../../domain/text/numbers';

interface Props {
  breakout: Breakout;
  isSelected: boolean;
  onPress: () => void;
}

export function BreakoutRow({breakout: {label, stats}, isSelected, onPress}: Props): ReactElement {
  const caption = joinLabels([
    formatCount(stats.pointCount, 'point'),
    `${stats.wonCount}/${stats.decidedCount} won`,
    `${formatAverageDuration(stats)} average`,
  ]);
  return (
    <Touchable
      accessibilityLabel={`${label}, ${formatWinPercent(stats)}, ${caption}`}
      accessibilityHint="Shows only this breakout in the list and the trend"
      aria-selected={isSelected}
      fill={isSelected ? 'control' : 'card'}
      onPress={onPress}
    >
      <RankingRow
        title={label}
        figure={formatWinPercent(stats)}
        share={getWinShare(stats)}
        caption={caption}
      />
    </Touchable>
  );
}
