import {memo} from 'react';

import type {FieldLayout} from '../../domain/field/fieldLayout';
import {createProjection} from '../../domain/field/projection';
import {radius} from '../../theme/layout';
import {FieldDiagram} from './FieldDiagram';

interface Props {
  layout: FieldLayout;
  maxWidth: number;
  maxHeight?: number;
  isHorizontal?: boolean;
}

/** A layout without labels or marks, for lists and pickers. */
export const FieldThumbnail = memo(function FieldThumbnail({layout, ...projectionOptions}: Props) {
  return (
    <FieldDiagram
      layout={layout}
      projection={createProjection(layout, projectionOptions)}
      isFarHalfDimmed={false}
      showsGaps={false}
      borderRadius={radius.small}
    />
  );
});
