import {SHAPE_SPECS} from '../../domain/field/bunkerShapes';
import type {BunkerShape} from '../../domain/field/fieldLayout';
import type {Point} from '../../domain/field/geometry';
import type {BunkerColors} from '../../theme/fieldColors';

export type Tone = keyof BunkerColors;

/** In drawing order. */
export const TONES: readonly Tone[] = ['dark', 'medium', 'light'];

const EDGE_INSET_FT = 0.35;

/** Returns one polygon per tone, in feet around the origin. Stacked, they shade the inflatable with flat fills. */
export function createFacets(shape: BunkerShape): Record<Tone, readonly Point[]> {
  const {kind, outline, lengthFt, widthFt} = SHAPE_SPECS[shape];
  const insetOutline = (insetFt: number): Point[] =>
    outline.map(({x, y}) => ({x: x * (1 - (2 * insetFt) / lengthFt), y: y * (1 - (2 * insetFt) / widthFt)}));

  switch (kind) {
    case 'triangle': {
      const apex = {x: -lengthFt / 6, y: 0};
      return {
        dark: outline,
        medium: [apex, ...outline.filter(({y}) => y >= 0)],
        light: [apex, ...outline.filter(({y}) => y <= 0)],
      };
    }
    case 'wedge':
      return {
        dark: outline,
        medium: insetOutline(EDGE_INSET_FT),
        light: insetOutline(EDGE_INSET_FT).map(({x, y}) => ({x, y: Math.min(y, 0)})),
      };
    case 'cross': {
      const insetArms = (insetFt: number): Point[] =>
        outline.map(({x, y}) => ({x: x - Math.sign(x) * insetFt, y: y - Math.sign(y) * insetFt}));
      return {dark: outline, medium: insetArms(EDGE_INSET_FT), light: insetArms(3 * EDGE_INSET_FT)};
    }
    default: {
      // A Maya temple has a temple's footprint, but tapers to a smaller top.
      const topInsetRatio = shape === 'mayaTemple' ? 0.38 : 0.28;
      const edgeInsetFt = shape === 'mayaTemple' ? 0.9 : EDGE_INSET_FT;
      return {
        dark: outline,
        medium: insetOutline(edgeInsetFt),
        light: insetOutline(Math.min(lengthFt, widthFt) * topInsetRatio),
      };
    }
  }
}
