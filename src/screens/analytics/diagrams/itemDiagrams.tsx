import type {ReactElement} from 'react';

import {LaneLine} from '../../../components/scouting/MarkShapes';
import {
  findCommonLaneOrigin,
  type ItemStatistic,
  type OptionalItemStatistic,
} from '../../../domain/analytics/itemStatistics';
import {getRate} from '../../../domain/analytics/statistic';
import {
  formatAsCount,
  formatAsPercent,
  type RatioFormatter,
} from '../../../domain/analytics/statisticFormats';
import {getBounds, getRectCenter} from '../../../domain/field/geometry';
import {getItemCenter, listVertices} from '../../../domain/field/itemGeometry';
import {CENTER_LINE_X} from '../../../domain/field/mirroring';
import {toViewPoint} from '../../../domain/field/projection';
import type {ToneColor} from '../../../theme/createColors';
import {type Badge, createItemBadge} from './badges';
import {type DiagramProps, StatisticDiagram} from './StatisticDiagram';

interface Props<Row> extends DiagramProps {
  statistics: readonly Row[];
  color: ToneColor;
}

/** Weights are relative to the highest rate. Where badges collide, the larger sample is shown. */
function createPercentBadges(statistics: readonly ItemStatistic[]): Badge[] {
  const maxRate = Math.max(...statistics.map(getRate)) || 1;
  return [...statistics]
    .sort((first, second) => second.total - first.total)
    .map(statistic =>
      createItemBadge(statistic.subject.item, formatAsPercent(statistic).value, getRate(statistic) / maxRate),
    );
}

export function BunkerDiagram({statistics, ...diagramProps}: Props<ItemStatistic>): ReactElement {
  return <StatisticDiagram {...diagramProps} badges={createPercentBadges(statistics)} />;
}

/** Joins each target to the bunker that shoots it most often. */
export function LaneDiagram({statistics, ...diagramProps}: Props<ItemStatistic>): ReactElement {
  const lanes = statistics.flatMap(statistic => {
    const origin = findCommonLaneOrigin(statistic);
    return origin ? {origin: origin.item, statistic} : [];
  });
  return (
    <StatisticDiagram
      {...diagramProps}
      showsGaps
      badges={createPercentBadges(statistics)}
      labeledItems={lanes.map(lane => lane.origin)}
      renderMarks={projection =>
        lanes.map(({origin, statistic}) => (
          <LaneLine
            key={statistic.subject.key}
            start={toViewPoint(projection, getItemCenter(origin))}
            end={toViewPoint(projection, getItemCenter(statistic.subject.item))}
            strokeWidth={2 + 2 * getRate(statistic)}
            outcome={statistic.count > 0 ? 'kill' : 'none'}
          />
        ))
      }
    />
  );
}

export function GapDiagram({statistics, ...diagramProps}: Props<OptionalItemStatistic>): ReactElement {
  const maxCount = Math.max(...statistics.map(({subject, count}) => (subject.item ? count : 0)));
  const badges = statistics.flatMap(statistic => {
    const {item} = statistic.subject;
    return item ? createItemBadge(item, formatAsCount(statistic).value, statistic.count / maxCount) : [];
  });
  return <StatisticDiagram {...diagramProps} showsGaps badges={badges} />;
}

export function ZoneDiagram({
  statistics,
  formatRatio,
  ...diagramProps
}: Props<OptionalItemStatistic> & {formatRatio: RatioFormatter}): ReactElement {
  const maxCount = Math.max(1, ...statistics.map(({count}) => count));
  const badges = statistics.flatMap(statistic => {
    const {item} = statistic.subject;
    if (!item) return [];
    // A zone that crosses the center line gets its badge in the near half, where players break to.
    const bounds = getBounds(listVertices(item));
    const width = bounds.x < CENTER_LINE_X ? Math.min(bounds.width, CENTER_LINE_X - bounds.x) : bounds.width;
    const position = getRectCenter({...bounds, width});
    return {
      position,
      itemId: null,
      caption: item.name,
      text: formatRatio(statistic).value,
      weight: statistic.count / maxCount,
    };
  });
  return <StatisticDiagram {...diagramProps} showsZones badges={badges} />;
}
