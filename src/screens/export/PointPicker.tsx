import {type ReactElement, type ReactNode, useRef} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {RadioCard} from '../../components/RadioCard';
import {PointDiagram} from '../../components/scouting/PointDiagram';
import {useScreenLayout} from '../../components/useScreenLayout';
import type {MarkedPoint} from '../../domain/scouting/scoutPoint';
import {useServices} from '../../services/ServicesContext';
import {radius, spacing} from '../../theme/layout';
import {useQuery} from '../common/useQuery';

const MIN_OPTION_WIDTH = 82;
const THUMBNAIL_SIZE = {width: 64, maxHeight: 80};

interface Props {
  gameId: string;
  /** Undefined selects the whole game. */
  pointId: string | undefined;
  onSelect: (pointId: string | undefined) => void;
}

/** Chooses between the whole game and one of its points. A game with fewer than two points offers no choice. */
export function PointPicker({gameId, pointId, onSelect}: Props): ReactElement | null {
  const {pointRepository} = useServices();
  const data = useQuery(() => pointRepository.observeGameData(gameId), [pointRepository, gameId]).value;
  const {fontScale} = useScreenLayout();
  const listRef = useRef<FlatList>(null);
  if (!data || data.points.length < 2) return null;

  const options = [undefined, ...data.points];
  const optionWidth = MIN_OPTION_WIDTH * fontScale;

  // With `initialScrollIndex`, a list that is too short to scroll never renders the earlier options.
  function scrollToSelection(): void {
    const index = options.findIndex(point => point?.id === pointId);
    if (index > 0) listRef.current?.scrollToIndex({index, viewOffset: optionWidth, animated: false});
  }

  const renderOption = ({item: point}: {item: MarkedPoint | undefined}): ReactElement => (
    <View style={[styles.cell, {width: optionWidth}]}>
      <PickerOption
        label={point ? `Point ${point.number}` : 'All points'}
        isSelected={point?.id === pointId}
        onPress={() => onSelect(point?.id)}
      >
        {point ? (
          <PointDiagram layout={data.event.layout} marks={point} {...THUMBNAIL_SIZE} />
        ) : (
          <Icon name="view-grid" size={40} color="accent" />
        )}
      </PickerOption>
    </View>
  );

  return (
    <FlatList
      ref={listRef}
      horizontal
      role="radiogroup"
      aria-label="Points to export"
      data={options}
      keyExtractor={point => point?.id ?? 'all'}
      renderItem={renderOption}
      getItemLayout={(_data, index) => ({index, length: optionWidth, offset: index * optionWidth})}
      onContentSizeChange={scrollToSelection}
      initialNumToRender={5}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
    />
  );
}

interface OptionProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** The picture. A short screen in portrait omits it. */
  children: ReactNode;
}

function PickerOption({label, isSelected, onPress, children}: OptionProps): ReactElement {
  const {isShort, isLandscape} = useScreenLayout();
  return (
    <RadioCard isSelected={isSelected} accessibilityLabel={label} onPress={onPress} style={styles.option}>
      {(!isShort || isLandscape) && <View style={styles.picture}>{children}</View>}
      <AppText variant="label" color={isSelected ? 'text' : 'secondaryText'}>
        {label}
      </AppText>
    </RadioCard>
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 0, flexShrink: 0},
  cell: {paddingRight: 6},
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.tiny,
    borderWidth: 2,
    borderRadius: radius.control,
  },
  picture: {height: THUMBNAIL_SIZE.maxHeight, justifyContent: 'center'},
});
