import {getContrastRatio} from './colorMath';
import {createFieldColors} from './fieldColors';

describe.each([true, false])('isDark %s', isDark => {
  const colors = createFieldColors(isDark);

  it.each(['label', 'highlight', 'laneKill', 'laneNoEffect', 'secondary', 'danger'])(
    '%s has a contrast of 4.5 on both turf stripes',
    name => {
      const ratios = [colors.turf, colors.turfStripe].map(turf => getContrastRatio(colors[name], turf));

      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
