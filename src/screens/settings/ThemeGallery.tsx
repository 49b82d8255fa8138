import {observer} from 'mobx-react-lite';
import {useCallback, useDeferredValue} from 'react';
import {StyleSheet, View} from 'react-native';

import {SectionHeader} from '../../components/SectionHeader';
import {useScreenLayout} from '../../components/useScreenLayout';
import {useServices} from '../../services/ServicesContext';
import {spacing} from '../../theme/layout';
import {PALETTES} from '../../theme/palettes';
import {ThemeTile} from './ThemeTile';

const MIN_COLUMN_WIDTH = 100;
const CELL_PADDING = 5;
/** Divisors of the theme count, so that the last row is full. */
const COLUMN_COUNTS = [5, 3];
const MIN_COLUMN_COUNT = 2;
/** Fills a phone's first viewport. The other tiles follow in a later render. */
const INITIAL_TILE_COUNT = 12;

function useColumnCount(maxWidth: number): number {
  const {fontScale} = useScreenLayout();
  const maxColumnCount = maxWidth / (MIN_COLUMN_WIDTH * fontScale);
  return COLUMN_COUNTS.find(count => count <= maxColumnCount) ?? MIN_COLUMN_COUNT;
}

/** `maxWidth` selects the number of columns. The tiles share the actual width. */
export const ThemeGallery = observer(function ThemeGallery({maxWidth}: {maxWidth: number}) {
  const {settingsStore} = useServices();
  const {themeId, darkMode} = settingsStore.settings;
  // The switch answers first, and the 30 previews follow in a render that a tap can interrupt.
  const isDark = useDeferredValue(darkMode);
  const tileCount = useDeferredValue(PALETTES.length, INITIAL_TILE_COUNT);
  // Slightly under an equal share, so that rounding never wraps a row early. Cells grow to fill the rest.
  const cellWidth = `${99 / useColumnCount(maxWidth)}%` as const;
  const selectTheme = useCallback(
    (id: number) => settingsStore.updateSettings({themeId: id}),
    [settingsStore],
  );

  return (
    <View>
      <SectionHeader title="Theme" detail={`${PALETTES.length} themes`} />
      <View role="radiogroup" aria-label="Theme" style={styles.grid}>
        {PALETTES.slice(0, tileCount).map(palette => (
          <View key={palette.id} style={[styles.cell, {width: cellWidth}]}>
            <ThemeTile
              palette={palette}
              isDark={isDark}
              isSelected={palette.id === themeId}
              onSelect={selectTheme}
            />
          </View>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -CELL_PADDING, marginTop: spacing.tiny},
  cell: {flexGrow: 1, padding: CELL_PADDING},
});
