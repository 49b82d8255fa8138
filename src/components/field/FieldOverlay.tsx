import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import Svg from 'react-native-svg';

import type {FieldProjection} from '../../domain/field/projection';
import {layoutStyles} from '../layoutStyles';

interface Props {
  projection: FieldProjection;
  /** SVG elements in view points. */
  children: ReactNode;
}

/**
 * An SVG surface that covers a FieldDiagram. A phone redraws a whole surface when one element changes,
 * so whatever follows a finger belongs in an overlay of its own.
 */
export function FieldOverlay({projection, children}: Props): ReactElement {
  const {width, height} = projection.viewSize;
  return (
    <View aria-hidden style={layoutStyles.overlay}>
      {/* react-native-svg truncates a fractional size. */}
      <Svg width={Math.ceil(width)} height={Math.ceil(height)}>
        {children}
      </Svg>
    </View>
  );
}
