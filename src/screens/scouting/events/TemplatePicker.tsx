import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {TouchableCard} from '../../../components/Card';
import {FieldThumbnail} from '../../../components/field/FieldThumbnail';
import {Icon} from '../../../components/Icon';
import {layoutStyles} from '../../../components/layoutStyles';
import {RadioCard} from '../../../components/RadioCard';
import {Row} from '../../../components/Row';
import {useMeasuredSize} from '../../../components/useMeasuredSize';
import {useScreenLayout} from '../../../components/useScreenLayout';
import type {FieldTemplate} from '../../../domain/field/fieldLayout';
import {formatCount} from '../../../domain/text/numbers';
import {spacing} from '../../../theme/layout';

const MAX_CARD_WIDTH = 200;
const CARD_PADDING = 6;
const CARD_BORDER_WIDTH = 2;

interface Props {
  templates: readonly FieldTemplate[];
  selectedId: string | undefined;
  onSelect: (templateId: string) => void;
  onCreate: () => void;
}

export function TemplatePicker({templates, selectedId, onSelect, onCreate}: Props): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  const {fontScale} = useScreenLayout();
  const columnCount = size ? Math.ceil(size.width / (MAX_CARD_WIDTH * fontScale)) : 0;
  const width = size && Math.floor((size.width + spacing.gap) / columnCount - spacing.gap - 0.5);
  return (
    <View onLayout={handleLayout} style={styles.grid}>
      {width !== null && (
        <>
          {templates.map(template => (
            <TemplateOption
              key={template.id}
              template={template}
              width={width}
              isSelected={template.id === selectedId}
              onPress={() => onSelect(template.id)}
            />
          ))}
          <TouchableCard accessibilityLabel="New field" onPress={onCreate} style={[styles.newField, {width}]}>
            <Icon name="plus" size={32} color="accent" />
            <AppText variant="bodyStrong">New field</AppText>
          </TouchableCard>
        </>
      )}
    </View>
  );
}

interface OptionProps {
  template: FieldTemplate;
  width: number;
  isSelected: boolean;
  onPress: () => void;
}

function TemplateOption({template: {name, layout}, width, isSelected, onPress}: OptionProps): ReactElement {
  const bunkerCount = formatCount(layout.bunkers.length, 'bunker');
  const thumbnailWidth = width - 2 * (CARD_PADDING + CARD_BORDER_WIDTH);
  return (
    <RadioCard
      isSelected={isSelected}
      accessibilityLabel={name}
      accessibilityHint={bunkerCount}
      onPress={onPress}
      style={[styles.option, {width}]}
    >
      <FieldThumbnail layout={layout} maxWidth={thumbnailWidth} maxHeight={thumbnailWidth} isHorizontal />
      <Row gap={spacing.tiny} style={styles.caption}>
        <View style={layoutStyles.fill}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {bunkerCount}
          </AppText>
        </View>
        {isSelected && <Icon name="check-circle" color="accent" />}
      </Row>
    </RadioCard>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap},
  option: {padding: CARD_PADDING, borderWidth: CARD_BORDER_WIDTH},
  caption: {paddingTop: CARD_PADDING, paddingHorizontal: spacing.tiny},
  newField: {minHeight: 120, alignItems: 'center', justifyContent: 'center', borderWidth: CARD_BORDER_WIDTH},
});
