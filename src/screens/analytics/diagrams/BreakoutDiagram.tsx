import type {ReactElement} from 'react';

import {BreakPath} from '../../../components/scouting/MarkShapes';
import type {BreakoutStatistic} from '../../../domain/analytics/pointStatistics';
import type {ResolvedPoint} from '../../../domain/analytics/resolveEvent';
import {getStartPosition} from '../../../domain/field/fieldSize';
import {reflectPosition} from '../../../domain/field/mirroring';
import {toViewPoint} from '../../../domain/field/projection';
import {groupBy} from '../../../domain/groupBy';
import {type Badge, createItemBadge} from './badges';
import {type DiagramProps, StatisticDiagram} from './StatisticDiagram';

const START_POSITION = getStartPosition('left');

function createPlayerBadges({players, source}: ResolvedPoint): Badge[] {
  const bunkerBadges = [...groupBy(players, player => player.bunker)].flatMap(([bunker, {length}]) =>
    bunker ? createItemBadge(bunker.item, length > 1 ? `×${length}` : null, 1) : [],
  );
  const openFieldBadges = source.players
    .filter(player => player.bunkerId === null)
    .map(player => ({
      position: source.side === 'left' ? player : reflectPosition(player),
      itemId: null,
      text: null,
      weight: 0,
    }));
  return [...bunkerBadges, ...openFieldBadges].map(badge => ({...badge, isAlwaysShown: true}));
}

/** Draws each player's run from the start station. Open-field players stand where they did in the latest point. */
export function BreakoutDiagram({
  breakout,
  ...diagramProps
}: DiagramProps & {breakout: BreakoutStatistic | null}): ReactElement {
  const badges = breakout ? createPlayerBadges(breakout.latestPoint) : [];
  return (
    <StatisticDiagram
      {...diagramProps}
      color="accent"
      badges={badges}
      renderMarks={projection =>
        badges.map(({position}, index) => (
          <BreakPath
            key={index}
            start={toViewPoint(projection, START_POSITION)}
            control={toViewPoint(projection, {x: START_POSITION.x, y: position.y})}
            end={toViewPoint(projection, position)}
            strokeWidth={5}
            isRunAndGun={false}
          />
        ))
      }
    />
  );
}
