import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Circle} from 'react-native-svg';

import {AppText} from '../../../components/AppText';
import {FieldDiagram} from '../../../components/field/FieldDiagram';
import {layoutStyles} from '../../../components/layoutStyles';
import {getContentColor, Touchable} from '../../../components/Touchable';
import {useScreenLayout} from '../../../components/useScreenLayout';
import type {FieldEnd, FieldLayout, Gap} from '../../../domain/field/fieldLayout';
import {getItemCenter} from '../../../domain/field/itemGeometry';
import {createProjection, toViewPoint} from '../../../domain/field/projection';
import {radius, spacing} from '../../../theme/layout';
import {useAppTheme} from '../../../theme/useAppTheme';

const THUMBNAIL_LIMITS = {maxWidth: 56, maxHeight: 70};
const MIN_LABEL_WIDTH = 76;

interface Props {
  layout: FieldLayout;
  nearEnd: FieldEnd;
  /** Null is "No gap", which takes a whole row. */
  gap: Gap | null;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** A gap's name beside a picture of where it is. */
export function GapOption({layout, nearEnd, gap, label, isSelected, onPress}: Props): ReactElement {
  const {fontScale} = useScreenLayout();
  const fill = isSelected ? 'text' : 'control';
  const flexBasis = gap ? THUMBNAIL_LIMITS.maxWidth + MIN_LABEL_WIDTH * fontScale : '100%';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={label}
      fill={fill}
      onPress={onPress}
      style={[styles.option, {flexBasis}]}
    >
      {gap && <GapThumbnail layout={layout} nearEnd={nearEnd} gap={gap} />}
      <AppText variant="bodyStrong" color={getContentColor(fill)} isCentered={!gap} style={layoutStyles.fill}>
        {label}
      </AppText>
    </Touchable>
  );
}

function GapThumbnail({layout, nearEnd, gap}: Pick<Props, 'layout' | 'nearEnd'> & {gap: Gap}): ReactElement {
  const {fieldColors} = useAppTheme();
  const projection = createProjection(layout, {...THUMBNAIL_LIMITS, nearEnd});
  const {x, y} = toViewPoint(projection, getItemCenter(gap));
  return (
    <FieldDiagram
      layout={layout}
      projection={projection}
      showsGaps={false}
      borderRadius={radius.small}
      marks={<Circle cx={x} cy={y} r={5} fill={fieldColors.danger} stroke={fieldColors.markerOutline} />}
    />
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    padding: spacing.tiny,
    borderRadius: radius.control,
  },
});
