import type {ReactElement, ReactNode} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {TouchableCard} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {PointDiagram} from '../../components/scouting/PointDiagram';
import {useScreenLayout} from '../../components/useScreenLayout';
import {useServices} from '../../services/ServicesContext';
import {radius, spacing} from '../../theme/layout';
import {useAppTheme} from '../../theme/useAppTheme';
import {useQuery} from '../common/useQuery';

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
  if (!data || data.points.length < 2) return null;

  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label="Points to export"
      data={data.points}
      keyExtractor={point => point.id}
      initialNumToRender={5}
      showsHorizontalScrollIndicator={false}
      ListHeaderComponent={
        <PickerOption
          label="All points"
          isSelected={pointId === undefined}
          onPress={() => onSelect(undefined)}
        >
          <Icon name="view-grid" size={40} color="accent" />
        </PickerOption>
      }
      renderItem={({item: point}) => (
        <PickerOption
          label={`Point ${point.number}`}
          isSelected={point.id === pointId}
          onPress={() => onSelect(point.id)}
        >
          <PointDiagram layout={data.event.layout} marks={point} {...THUMBNAIL_SIZE} />
        </PickerOption>
      )}
      style={styles.list}
      contentContainerStyle={styles.options}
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
  const {colors} = useAppTheme();
  const {isShort, isLandscape} = useScreenLayout();
  return (
    <TouchableCard
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={label}
      onPress={onPress}
      style={[styles.option, isSelected && {borderColor: colors.accent}]}
    >
      {(!isShort || isLandscape) && <View style={styles.picture}>{children}</View>}
      <AppText variant="label" color={isSelected ? 'text' : 'secondaryText'}>
        {label}
      </AppText>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 0, flexShrink: 0},
  options: {gap: 6},
  option: {
    minWidth: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.tiny,
    borderWidth: 2,
    borderRadius: radius.control,
  },
  picture: {height: THUMBNAIL_SIZE.maxHeight, justifyContent: 'center'},
});
