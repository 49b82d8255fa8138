import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Circle} from 'react-native-svg';

import {FieldDiagram} from '../../../components/field/FieldDiagram';
import type {FieldLayout, LayoutItem} from '../../../domain/field/fieldLayout';
import {getCircleBounds} from '../../../domain/field/geometry';
import {getItemCenter} from '../../../domain/field/itemGeometry';
import {createProjection, type FieldProjection} from '../../../domain/field/projection';
import {clampToRange} from '../../../domain/range';
import type {ToneColor} from '../../../theme/createColors';
import {useAppTheme} from '../../../theme/useAppTheme';
import {type Badge, positionBadges} from './badges';
import {BadgeView} from './BadgeView';

const VISIBLE_FRACTION_RANGE = {min: 0.56, max: 1};
/** The fraction of the field's length that stays visible beyond the furthest mark. */
const CROP_MARGIN = 0.08;
const BADGE_RADIUS_PER_WIDTH = 0.045;
const BADGE_RADIUS_RANGE = {min: 13, max: 20};
const LABEL_SIZE_PER_RADIUS = 0.8;

export interface DiagramProps {
  layout: FieldLayout;
  maxWidth: number;
  maxHeight: number;
}

interface Props extends DiagramProps {
  /** The most important first. */
  badges: readonly Badge[];
  color: ToneColor;
  /** Items to name besides those of the badges. */
  labeledItems?: readonly LayoutItem[];
  showsGaps?: boolean;
  showsZones?: boolean;
  /** Returns SVG elements to draw under the badges. */
  renderMarks?: (projection: FieldProjection, badgeRadius: number) => ReactNode;
}

/** Figures on the field, with the scouted team's end at the bottom. It shows only as much of the far half as they need. */
export function StatisticDiagram({
  layout,
  maxWidth,
  maxHeight,
  badges,
  color,
  labeledItems = [],
  showsGaps = false,
  showsZones,
  renderMarks,
}: Props): ReactElement {
  const {colors} = useAppTheme();
  const positions = [...badges.map(badge => badge.position), ...labeledItems.map(getItemCenter)];
  const maxX = Math.max(...positions.map(({x}) => x));
  const visibleFraction = clampToRange(maxX + CROP_MARGIN, VISIBLE_FRACTION_RANGE);
  const projection = createProjection(layout, {maxWidth, maxHeight, visibleFraction});
  const radius = clampToRange(projection.viewSize.width * BADGE_RADIUS_PER_WIDTH, BADGE_RADIUS_RANGE);
  const positionedBadges = positionBadges(badges, projection, radius);
  const shownBadges = positionedBadges.filter(badge => badge.isShown);

  return (
    <View aria-hidden style={styles.diagram}>
      <FieldDiagram
        layout={layout}
        projection={projection}
        showsGaps={showsGaps}
        showsZones={showsZones}
        labels={{
          priorityIds: [
            ...shownBadges.flatMap(badge => badge.itemId ?? []),
            ...labeledItems.map(({id}) => id),
          ],
          isPriorityOnly: true,
          obstacles: shownBadges.map(({center}) => getCircleBounds(center, radius)),
          fontSize: radius * LABEL_SIZE_PER_RADIUS,
        }}
        marks={
          <>
            {positionedBadges.map(({center, weight}, index) => (
              <Circle
                key={index}
                cx={center.x}
                cy={center.y}
                r={radius * (1 + weight)}
                fill={colors[color]}
                fillOpacity={0.2}
              />
            ))}
            {renderMarks?.(projection, radius)}
          </>
        }
      >
        {shownBadges.map((badge, index) => (
          <BadgeView key={index} badge={badge} radius={radius} color={color} />
        ))}
      </FieldDiagram>
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: {alignItems: 'center'},
});
