import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Bunker, FieldLayout, Gap} from '../../domain/field/fieldLayout';
import {getCircleBounds, isPointInRect} from '../../domain/field/geometry';
import type {FieldTouch} from '../../domain/field/hitTesting';
import {getItemCenter} from '../../domain/field/itemGeometry';
import {formatItemName} from '../../domain/field/mirroring';
import {type FieldProjection, toFieldTouch, toViewPoint} from '../../domain/field/projection';

const BUTTON_RADIUS_METERS = 0.7;
const ACCESSIBILITY_ACTIONS = [{name: 'activate'}];

interface CommonProps {
  projection: FieldProjection;
  onTap: (touch: FieldTouch) => void;
}

const TargetButton = memo(function TargetButton({
  item,
  projection,
  onTap,
}: CommonProps & {item: Bunker | Gap}) {
  const center = toViewPoint(projection, getItemCenter(item));
  if (!isPointInRect(center, {x: 0, y: 0, ...projection.viewSize})) return null;
  const {x, y, width, height} = getCircleBounds(center, BUTTON_RADIUS_METERS * projection.pointsPerMeter);
  const handleActivate = (): void => onTap(toFieldTouch(projection, center));
  return (
    <View
      accessible
      role="button"
      aria-label={formatItemName(projection.fieldSize, item, projection.nearEnd)}
      // VoiceOver's double tap arrives as onAccessibilityTap, and TalkBack's as the "activate" action.
      onAccessibilityTap={handleActivate}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleActivate}
      style={[styles.button, {left: x, top: y, width, height}]}
    />
  );
});

/** A screen-reader button on each bunker and gap in view. Fingers reach the field's gestures instead. */
export const TargetButtons = memo(function TargetButtons({
  layout,
  ...buttonProps
}: CommonProps & {layout: FieldLayout}) {
  return [...layout.bunkers, ...layout.gaps].map(item => (
    <TargetButton key={item.id} item={item} {...buttonProps} />
  ));
});

const styles = StyleSheet.create({
  button: {position: 'absolute'},
});
