import type {ReactElement} from 'react';

import {SecondaryArrow} from '../../../components/scouting/MarkShapes';
import type {PathStatistic} from '../../../domain/analytics/itemStatistics';
import {getItemCenter} from '../../../domain/field/itemGeometry';
import {toViewPoint} from '../../../domain/field/projection';
import type {ToneColor} from '../../../theme/createColors';
import {type DiagramProps, StatisticDiagram} from './StatisticDiagram';

interface Props extends DiagramProps {
  statistics: readonly PathStatistic[];
  color: ToneColor;
}

/** Draws each path as an arrow whose width follows its count. */
export function SecondaryDiagram({statistics, ...diagramProps}: Props): ReactElement {
  const maxCount = Math.max(...statistics.map(({count}) => count));
  return (
    <StatisticDiagram
      {...diagramProps}
      badges={[]}
      labeledItems={statistics.flatMap(({subject}) => [subject.from.item, subject.to.item])}
      renderMarks={(projection, badgeRadius) =>
        statistics.map(({subject: {key, from, to}, count}) => (
          <SecondaryArrow
            key={key}
            start={toViewPoint(projection, getItemCenter(from.item))}
            end={toViewPoint(projection, getItemCenter(to.item))}
            strokeWidth={badgeRadius * (0.08 + (0.16 * count) / maxCount)}
          />
        ))
      }
    />
  );
}
