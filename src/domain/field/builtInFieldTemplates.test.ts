import {createBuiltInFieldTemplates} from './builtInFieldTemplates';
import {fieldTemplateSchema} from './fieldLayout';
import {toMeters} from './fieldSize';
import {getDistanceToPolygon} from './geometry';
import {getItemOutline} from './itemGeometry';
import {listDuplicateItems} from './itemNames';
import {createMirrorIdMap} from './mirroring';

const TEMPLATES = createBuiltInFieldTemplates();

it('bundles three layouts at tournament density', () => {
  expect(TEMPLATES.map(({layout}) => layout.bunkers.length)).toEqual([56, 58, 53]);
});

describe.each(TEMPLATES)('$name', template => {
  const {layout} = template;

  it('matches the template schema', () => {
    expect(fieldTemplateSchema.parse(template)).toEqual(template);
  });

  it('has unique names', () => {
    expect(listDuplicateItems(layout)).toEqual([]);
  });

  it('has the dorito, center and snake zones', () => {
    expect(layout.zones.map(zone => zone.name)).toEqual(['Dorito side', 'Centre', 'Snake side']);
  });

  it('pairs every bunker that is off the center line', () => {
    const mirrorIds = createMirrorIdMap(layout);

    expect(layout.bunkers.filter(bunker => bunker.x !== 0.5 && !mirrorIds.has(bunker.id))).toEqual([]);
  });

  it('has at least 0.3 m between any two bunkers', () => {
    const outlines = layout.bunkers.map(bunker =>
      getItemOutline(layout, bunker).map(vertex => toMeters(layout, vertex)),
    );

    const distances = outlines.map(outline => {
      const otherVertices = outlines.filter(other => other !== outline).flat();
      return Math.min(...otherVertices.map(vertex => getDistanceToPolygon(vertex, outline)));
    });

    expect(Math.min(...distances)).toBeGreaterThan(0.3);
  });
});
