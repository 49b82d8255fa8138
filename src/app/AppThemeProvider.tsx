import {observer} from 'mobx-react-lite';
import {type PropsWithChildren, useDeferredValue, useLayoutEffect, useMemo} from 'react';
import {StatusBar, View} from 'react-native';
import {PaperProvider} from 'react-native-paper';

import {BackdropMotionContext} from '../components/backgrounds/BackdropMotionContext';
import {layoutStyles} from '../components/layoutStyles';
import {useServices} from '../services/ServicesContext';
import {createTheme} from '../theme/createTheme';
import {getPalette} from '../theme/palettes';
import {useIsMotionReduced} from './useIsMotionReduced';

/** Provides the theme that the settings select, and applies its variant to the system's bars, keyboard and sheets. */
export const AppThemeProvider = observer(function AppThemeProvider({children}: PropsWithChildren) {
  const {settingsStore, setColorScheme} = useServices();
  const {settings} = settingsStore;
  // The tapped control renders first. Every mounted screen follows in a render that the next tap can interrupt.
  const themeId = useDeferredValue(settings.themeId);
  const darkMode = useDeferredValue(settings.darkMode);
  const isMotionReduced = useIsMotionReduced();
  const theme = useMemo(() => createTheme(getPalette(themeId), darkMode), [themeId, darkMode]);

  useLayoutEffect(() => {
    setColorScheme(darkMode ? 'dark' : 'light');
  }, [darkMode, setColorScheme]);

  return (
    <PaperProvider theme={theme}>
      <StatusBar barStyle={darkMode ? 'light-content' : 'dark-content'} />
      <BackdropMotionContext value={settings.dynamicBg && !isMotionReduced}>
        <View style={[layoutStyles.fill, {backgroundColor: theme.colors.background}]}>{children}</View>
      </BackdropMotionContext>
    </PaperProvider>
  );
});
