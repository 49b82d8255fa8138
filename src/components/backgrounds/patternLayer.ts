import type {CSSAnimationProperties} from 'react-native-reanimated';

/** Patterns are drawn on a canvas of this size, whose top right corner is the screen's. */
export const CANVAS_WIDTH = 480;
export const CANVAS_HEIGHT = 200;
/** Shapes continue this far beyond the canvas, and no layer moves further, so that a layer's edge never shows. */
export const CANVAS_BLEED = 30;

/** `scale` is the size of one canvas unit in points. */
export type LayerMotion = (scale: number) => CSSAnimationProperties;

/** One static SVG path. Only the transform and opacity of its view are animated, so it is never redrawn. */
export interface PatternLayer {
  path: string;
  /** Strokes the path instead of filling it. */
  strokeWidth?: number;
  opacity?: number;
  createMotion: LayerMotion;
}
