import {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {ThemeProvider} from 'react-native-paper';

import {AppText} from '../../components/AppText';
import {Backdrop} from '../../components/Backdrop';
import {FittedLabel} from '../../components/FittedLabel';
import {Icon} from '../../components/Icon';
import {layoutStyles} from '../../components/layoutStyles';
import {Row} from '../../components/Row';
import {Touchable} from '../../components/Touchable';
import {createTheme} from '../../theme/createTheme';
import {radius, spacing} from '../../theme/layout';
import type {Palette} from '../../theme/palettes';

const BACKDROP_SIZE = 100;

interface Props {
  palette: Palette;
  isDark: boolean;
  isSelected: boolean;
  onSelect: (themeId: number) => void;
}

/** A small clock, drawn by the app's own components in the theme of `palette`. Only the selected tile moves. */
export const ThemeTile = memo(function ThemeTile({palette, isDark, isSelected, onSelect}: Props) {
  const theme = useMemo(() => createTheme(palette, isDark), [palette, isDark]);
  const borderColor = isSelected ? theme.colors.accent : theme.colors.outline;
  return (
    <ThemeProvider theme={theme}>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        accessibilityLabel={`Theme ${palette.id}, ${palette.name}`}
        fill="background"
        onPress={() => onSelect(palette.id)}
        style={styles.tile}
      >
        <Backdrop color="accent" size={BACKDROP_SIZE} isStatic={!isSelected} />
        <View style={styles.checkMark}>
          {isSelected && <Icon name="check-circle" size={20} color="accent" />}
        </View>
        <AppText
          variant="number"
          isCentered
          color="accent"
          allowFontScaling={false}
          numberOfLines={1}
          style={styles.digits}
        >
          10:00
        </AppText>
        <Row gap={3} style={styles.name}>
          <AppText variant="label" color="secondaryText">
            {palette.id}
          </AppText>
          <FittedLabel variant="label" maxLineCount={1} style={layoutStyles.shrink}>
            {palette.name}
          </FittedLabel>
        </Row>
        <View
          style={[layoutStyles.overlay, styles.border, isSelected && styles.selectedBorder, {borderColor}]}
        />
      </Touchable>
    </ThemeProvider>
  );
});

const styles = StyleSheet.create({
  tile: {borderRadius: radius.control, overflow: 'hidden'},
  checkMark: {height: 30, paddingTop: spacing.small, paddingLeft: spacing.small},
  digits: {fontSize: 34, lineHeight: 46},
  name: {paddingRight: spacing.tiny, paddingBottom: 10, paddingLeft: 10},
  border: {borderWidth: 1, borderRadius: radius.control},
  selectedBorder: {borderWidth: 3},
});
