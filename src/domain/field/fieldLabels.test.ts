import {createBuiltInFieldTemplates} from './builtInFieldTemplates';
import {computeFieldLabels} from './fieldLabels';
import {doRectsOverlap, getCircleBounds} from './geometry';
import {createProjection, toViewPoint} from './projection';

const TEMPLATES = createBuiltInFieldTemplates();
const LAYOUT = TEMPLATES[0].layout;
const PROJECTION = createProjection(LAYOUT, {maxWidth: 328});
const [HOME, FAR_HOME] = LAYOUT.bunkers.filter(bunker => bunker.name === 'Home');

function listLabelIds(projection, options = {}) {
  return computeFieldLabels(LAYOUT, projection, {fontSize: 10, ...options}).map(label => label.id);
}

describe.each(TEMPLATES)('$name', ({layout}) => {
  it.each([220, 328, 700])('has no overlapping labels at a width of %d pt', maxWidth => {
    const labels = computeFieldLabels(layout, createProjection(layout, {maxWidth}), {fontSize: 10});

    const overlapCounts = labels.map(
      label => labels.filter(other => other !== label && doRectsOverlap(label.bounds, other.bounds)).length,
    );

    expect(Math.max(...overlapCounts)).toBe(0);
  });
});

it('keeps labels inside the view', () => {
  const labels = computeFieldLabels(LAYOUT, PROJECTION, {fontSize: 13});

  expect(labels.filter(({bounds}) => bounds.x < 0 || bounds.x + bounds.width > 328.001)).toEqual([]);
});

it('omits the far half at phone scale', () => {
  expect(listLabelIds(PROJECTION)).not.toContain(FAR_HOME.id);
});

it('labels the far half at twice the scale', () => {
  expect(listLabelIds(createProjection(LAYOUT, {maxWidth: 656}))).toContain(FAR_HOME.id);
});

it('labels only priorityIds when isPriorityOnly is true', () => {
  expect(listLabelIds(PROJECTION, {priorityIds: [FAR_HOME.id], isPriorityOnly: true})).toEqual([FAR_HOME.id]);
});

it('labels a bunker beside the marker that covers it', () => {
  const marker = getCircleBounds(toViewPoint(PROJECTION, HOME), 16);

  const labels = computeFieldLabels(LAYOUT, PROJECTION, {fontSize: 10, obstacles: [marker]});

  expect(doRectsOverlap(labels.find(label => label.id === HOME.id).bounds, marker)).toBe(false);
});
