import {z} from 'zod';

import {idSchema, recordSchema} from '../record';
import type {Point} from './geometry';

export const BUNKER_SHAPES = [
  'snakeBeam',
  'mediumDorito',
  'smallDorito',
  'cake',
  'can',
  'tree',
  'temple',
  'mayaTemple',
  'brick',
  'giantBrick',
  'wing',
  'giantWing',
  'miniW',
  'giantPlus',
] as const;
export type BunkerShape = (typeof BUNKER_SHAPES)[number];

/** `x` runs from the left end (0) to the right end (1), and `y` from one sideline (0) to the other (1). */
export const coordinateSchema = z.number().min(0).max(1);

const layoutItemSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** Id of the item that this one reflects across the center line; null for a source or an unpaired item. */
  mirrorOf: idSchema.nullable(),
});

const bunkerSchema = layoutItemSchema.extend({
  shape: z.enum(BUNKER_SHAPES),
  x: coordinateSchema,
  y: coordinateSchema,
  rotationDeg: z.number(),
});

const gapSchema = layoutItemSchema.extend({
  x1: coordinateSchema,
  y1: coordinateSchema,
  x2: coordinateSchema,
  y2: coordinateSchema,
});

const zoneSchema = layoutItemSchema.extend({
  points: z.array(z.tuple([coordinateSchema, coordinateSchema])).min(3),
});

export const fieldLayoutSchema = z.object({
  /** Metres from end line to end line. */
  length: z.number().positive(),
  /** Metres from sideline to sideline. */
  width: z.number().positive(),
  bunkers: z.array(bunkerSchema),
  gaps: z.array(gapSchema),
  zones: z.array(zoneSchema),
});

export const fieldTemplateSchema = recordSchema.extend({name: z.string().min(1), layout: fieldLayoutSchema});

export type Bunker = z.infer<typeof bunkerSchema>;
export type Gap = z.infer<typeof gapSchema>;
export type Zone = z.infer<typeof zoneSchema>;
export type FieldLayout = z.infer<typeof fieldLayoutSchema>;
export type FieldTemplate = z.infer<typeof fieldTemplateSchema>;
export type LayoutItem = Bunker | Gap | Zone;
export type ItemKind = 'bunker' | 'gap' | 'zone';
export type NamedLayout = Pick<FieldTemplate, 'name' | 'layout'>;
export type FieldSize = Pick<FieldLayout, 'length' | 'width'>;
export type FieldEnd = 'left' | 'right';
/** A point in field coordinates: `x` and `y` are 0-1, as in `coordinateSchema`. */
export type FieldPosition = Point;

export function isBunker(item: LayoutItem): item is Bunker {
  return 'shape' in item;
}

export function isGap(item: LayoutItem): item is Gap {
  return 'x1' in item;
}

export function isZone(item: LayoutItem): item is Zone {
  return 'points' in item;
}

export function listItems(layout: FieldLayout): LayoutItem[] {
  return [...layout.bunkers, ...layout.gaps, ...layout.zones];
}

export function collectItemIds(layout: FieldLayout): Set<string> {
  return new Set(listItems(layout).map(item => item.id));
}

export function findItem(layout: FieldLayout, itemId: string | null): LayoutItem | null {
  return listItems(layout).find(item => item.id === itemId) ?? null;
}

export function getItemKind(item: LayoutItem): ItemKind {
  if (isBunker(item)) return 'bunker';
  return isGap(item) ? 'gap' : 'zone';
}
