import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {FieldThumbnail} from '../../components/field/FieldThumbnail';
import {FittedLabel} from '../../components/FittedLabel';
import {IconButton} from '../../components/IconButton';
import {layoutStyles} from '../../components/layoutStyles';
import {Touchable} from '../../components/Touchable';
import {useScreenLayout} from '../../components/useScreenLayout';
import type {NamedLayout} from '../../domain/field/fieldLayout';
import {formatFieldSize} from '../../domain/field/lengthUnits';
import {joinLabels} from '../../domain/text/joinLabels';
import {formatCount} from '../../domain/text/numbers';
import {useServices} from '../../services/ServicesContext';
import {spacing} from '../../theme/layout';

const MAX_SHORT_NAME_LENGTH = 12;

interface Props {
  field: NamedLayout;
  onPress: () => void;
  /** Null for a field with unsaved changes, which are saved or discarded in the editor first. */
  onMenuPress: (() => void) | null;
}

export const FieldCard = observer(function FieldCard({field: {name, layout}, onPress, onMenuPress}: Props) {
  const {lengthUnit} = useServices().settingsStore.settings;
  const {isNarrow, isShort} = useScreenLayout();
  const thumbnailWidth = isNarrow || isShort ? 88 : 120;
  const bunkerCount = formatCount(layout.bunkers.length, 'bunker');
  const draftLabel = onMenuPress ? null : 'Unsaved changes';

  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityLabel={name}
        accessibilityHint={joinLabels([draftLabel, bunkerCount])}
        onPress={onPress}
        style={styles.body}
      >
        <FieldThumbnail layout={layout} maxWidth={thumbnailWidth} maxHeight={thumbnailWidth * 1.25} />
        <View style={layoutStyles.fill}>
          {draftLabel !== null && (
            <AppText variant="overline" color="break">
              {draftLabel}
            </AppText>
          )}
          <FittedLabel
            isCentered={false}
            variant={name.length > MAX_SHORT_NAME_LENGTH ? 'titleSmall' : 'title'}
            maxLineCount={3}
          >
            {name}
          </FittedLabel>
          <AppText variant="numberSmall" color="accent" style={styles.count}>
            {bunkerCount}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {joinLabels([formatCount(layout.gaps.length, 'gap'), formatCount(layout.zones.length, 'zone')])}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {formatFieldSize(layout, lengthUnit)}
          </AppText>
        </View>
      </Touchable>
      {onMenuPress && (
        <IconButton
          icon="dots-vertical"
          color="secondaryText"
          accessibilityLabel={`Options for ${name}`}
          onPress={onMenuPress}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'flex-start', padding: 0, marginBottom: spacing.gap},
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.margin,
    padding: spacing.small,
    paddingRight: 0,
  },
  count: {marginBottom: spacing.small},
});
