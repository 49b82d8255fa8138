import type {CSSAnimationProperties} from 'react-native-reanimated';

import type {LayerMotion} from './patternLayer';

const OSCILLATION: Omit<CSSAnimationProperties, 'animationName'> = {
  animationDirection: 'alternate',
  animationTimingFunction: 'ease-in-out',
};

function createTranslation(x: number, y: number) {
  return {transform: [{translateX: x}, {translateY: y}]};
}

/** Moves by (`x`, `y`) and back. */
export function createSway(x: number, y: number, durationS: number): LayerMotion {
  return scale => ({
    ...OSCILLATION,
    animationName: {from: createTranslation(0, 0), to: createTranslation(x * scale, y * scale)},
    animationDuration: `${durationS}s`,
  });
}

/** Grows from the top right corner by `factor` and shrinks back. */
export function createZoom(factor: number, durationS: number): LayerMotion {
  return () => ({
    ...OSCILLATION,
    animationName: {from: {transform: [{scale: 1}]}, to: {transform: [{scale: factor}]}},
    animationDuration: `${durationS}s`,
  });
}

/** Fades in, moves by (`x`, `y`), fades out and restarts. `phase` (0-1) is the position in the cycle at the start. */
export function createFlow(x: number, y: number, durationS: number, phase: number): LayerMotion {
  return scale => ({
    animationName: {
      from: {...createTranslation(0, 0), opacity: 0},
      '20%': {opacity: 1},
      '80%': {opacity: 1},
      to: {...createTranslation(x * scale, y * scale), opacity: 0},
    },
    animationDuration: `${durationS}s`,
    animationDelay: `${-durationS * phase}s`,
    animationTimingFunction: 'linear',
  });
}
