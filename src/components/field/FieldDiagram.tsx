import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {LabelOptions} from '../../domain/field/fieldLabels';
import type {FieldLayout} from '../../domain/field/fieldLayout';
import type {FieldProjection} from '../../domain/field/projection';
import {radius} from '../../theme/layout';
import {BunkerLayer} from './BunkerLayer';
import {FieldOverlay} from './FieldOverlay';
import {GapLayer} from './GapLayer';
import {LabelLayer} from './LabelLayer';
import {TurfLayer} from './TurfLayer';
import {ZoneLayer} from './ZoneLayer';

export interface FieldDiagramProps {
  layout: FieldLayout;
  /** Sets the size, orientation and crop. Memoize it: every layer renders again when it changes. */
  projection: FieldProjection;
  /** Omit for no labels. Pass `{}` for the default ones. */
  labels?: LabelOptions;
  /** Defaults to true. */
  isFarHalfDimmed?: boolean;
  /** Defaults to true. */
  showsGaps?: boolean;
  areGapsHighlighted?: boolean;
  showsZones?: boolean;
  /** Draws zones as dotted outlines with no tint. */
  areZonesFaint?: boolean;
  borderRadius?: number;
  /** Views that replace the turf, under the grid. */
  underlay?: ReactNode;
  /** SVG elements in view points, above the bunkers and below the labels. */
  marks?: ReactNode;
  /** Absolutely positioned views above the labels, such as Text or a FieldOverlay. */
  children?: ReactNode;
}

/** The one drawing of a field. It uses flat fills only, which view-shot captures reliably. */
export function FieldDiagram({
  layout,
  projection,
  labels,
  isFarHalfDimmed = true,
  showsGaps = true,
  areGapsHighlighted = false,
  showsZones = false,
  areZonesFaint = false,
  borderRadius = radius.control,
  underlay,
  marks,
  children,
}: FieldDiagramProps): ReactElement {
  return (
    <View style={[styles.diagram, projection.viewSize, {borderRadius}]}>
      {underlay}
      <FieldOverlay projection={projection}>
        <TurfLayer projection={projection} isTransparent={Boolean(underlay)} />
        {showsZones && <ZoneLayer zones={layout.zones} isFaint={areZonesFaint} projection={projection} />}
        {showsGaps && (
          <GapLayer isHighlighted={areGapsHighlighted} gaps={layout.gaps} projection={projection} />
        )}
        <BunkerLayer bunkers={layout.bunkers} projection={projection} isFarHalfDimmed={isFarHalfDimmed} />
        {marks}
      </FieldOverlay>
      {labels && <LabelLayer layout={layout} projection={projection} {...labels} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: {overflow: 'hidden'},
});
