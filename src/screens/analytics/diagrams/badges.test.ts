import {LAYOUT} from '../../../../test/analyticsBuilders';
import {createProjection} from '../../../domain/field/projection';
import {positionBadges} from './badges';

const PROJECTION = createProjection(LAYOUT, {maxWidth: 320});

function listVisibility(badgeFields) {
  const badges = [0.5, 0.55].map(y => ({position: {x: 0.2, y}, itemId: null, weight: 1, ...badgeFields}));
  return positionBadges(badges, PROJECTION, 15).map(badge => badge.isShown);
}

it('hides the second of two overlapping figures', () => {
  expect(listVisibility({text: '50%'})).toEqual([true, false]);
});

it('shows both of two overlapping badges with isAlwaysShown', () => {
  expect(listVisibility({text: null, isAlwaysShown: true})).toEqual([true, true]);
});
