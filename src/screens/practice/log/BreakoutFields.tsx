import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Chip} from '../../../components/Chip';
import {Row} from '../../../components/Row';
import {SectionHeader} from '../../../components/SectionHeader';
import {TextField} from '../../../components/TextField';
import {ToolButton} from '../../../components/ToolButton';
import {useScreenLayout} from '../../../components/useScreenLayout';
import {findLastTags, listRecentTags} from '../../../domain/practice/breakouts';
import {useServices} from '../../../services/ServicesContext';
import {MIN_TOUCH_SIZE, radius, spacing} from '../../../theme/layout';
import {fontFamilies} from '../../../theme/typography';
import {useQuery} from '../../common/useQuery';

const MAX_TAG_LENGTH = 24;
const MAX_THREE_COLUMN_FONT_SCALE = 1.2;
const RECENT_POINT_LIMIT = 50;

interface Props {
  tags: string[];
  onChange: (tags: string[]) => void;
}

export function BreakoutFields({tags, onChange}: Props): ReactElement {
  const {practiceRepository} = useServices();
  const recentPoints = useQuery(
    () => practiceRepository.observeLatestPoints(RECENT_POINT_LIMIT),
    [practiceRepository],
  ).value;
  const {fontScale} = useScreenLayout();
  const cellStyle = [styles.cell, fontScale > MAX_THREE_COLUMN_FONT_SCALE && styles.wideCell];
  const lastTags = findLastTags(recentPoints ?? []);
  const emptySlotIndex = tags.findIndex(tag => tag.trim() === '');

  function setTag(slotIndex: number, text: string): void {
    onChange(tags.map((tag, index) => (index === slotIndex ? text : tag)));
  }

  return (
    <>
      <SectionHeader title="Breakout" detail="Where each player went" />
      <Row align="stretch" style={styles.grid}>
        {tags.map((tag, slotIndex) => (
          <TextField
            key={slotIndex}
            label={`Player ${slotIndex + 1}`}
            value={tag}
            onChangeText={text => setTag(slotIndex, text)}
            maxLength={MAX_TAG_LENGTH}
            autoCapitalize="words"
            autoCorrect={false}
            selectTextOnFocus
            style={cellStyle}
            inputStyle={styles.tagInput}
          />
        ))}
        <ToolButton
          label="Same as last"
          icon="repeat"
          disabled={!lastTags}
          onPress={() => lastTags && onChange(lastTags)}
          style={[cellStyle, styles.repeatButton]}
        />
      </Row>
      <RecentTags
        tags={recentPoints && listRecentTags(recentPoints)}
        disabled={emptySlotIndex === -1}
        onSelect={tag => setTag(emptySlotIndex, tag)}
      />
    </>
  );
}

interface RecentTagsProps {
  /** Undefined while loading. */
  tags?: string[];
  disabled: boolean;
  onSelect: (tag: string) => void;
}

/** The row has its full height while loading, so that the sheet does not move under the finger. */
function RecentTags({tags, disabled, onSelect}: RecentTagsProps): ReactElement {
  if (tags?.length === 0) {
    return (
      <AppText variant="caption" color="secondaryText" style={styles.recentTags}>
        Type a bunker for each player, such as Snake 1. Next time your tags are one tap away.
      </AppText>
    );
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.recentTags}
    >
      {tags?.map(tag => (
        <Chip
          key={tag}
          label={tag}
          accessibilityLabel={`Add ${tag}`}
          disabled={disabled}
          onPress={() => onSelect(tag)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: {flexWrap: 'wrap'},
  cell: {flexGrow: 1, flexBasis: '30%'},
  wideCell: {flexBasis: '45%'},
  tagInput: {fontFamily: fontFamilies.condensedSemiBold, fontSize: 19},
  repeatButton: {borderRadius: radius.card},
  recentTags: {minHeight: MIN_TOUCH_SIZE, gap: spacing.small},
});
