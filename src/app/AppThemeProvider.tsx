import {observer} from 'mobx-react-lite';
import {type PropsWithChildren, useMemo} from 'react';
import {StatusBar, View} from 'react-native';
import {PaperProvider} from 'react-native-paper';

import {layoutStyles} from '../components/layoutStyles';
import {useServices} from '../services/ServicesContext';
import {createTheme} from '../theme/createTheme';
import {getPalette} from '../theme/palettes';

/** Provides the theme that the settings select. */
export const AppThemeProvider = observer(function AppThemeProvider({children}: PropsWithChildren) {
  const {themeId, darkMode} = useServices().settingsStore.settings;
  const theme = useMemo(() => createTheme(getPalette(themeId), darkMode), [themeId, darkMode]);
  return (
    <PaperProvider theme={theme}>
      <StatusBar barStyle={darkMode ? 'light-content' : 'dark-content'} />
      <View style={[layoutStyles.fill, {backgroundColor: theme.colors.background}]}>{children}</View>
    </PaperProvider>
  );
});
