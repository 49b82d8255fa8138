import {DarkTheme, DefaultTheme, NavigationContainer, type Theme} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {type ComponentType, type ReactElement, useMemo} from 'react';

import {ANALYTICS_SCREENS} from '../screens/analytics/routes';
import {BACKUP_SCREENS} from '../screens/backup/routes';
import {DRILL_SCREENS} from '../screens/drills/routes';
import {EXPORT_SCREENS} from '../screens/export/routes';
import {FIELD_SCREENS} from '../screens/fields/routes';
import {HomeScreen} from '../screens/home/HomeScreen';
import {MATCH_SCREENS} from '../screens/match/routes';
import {PRACTICE_SCREENS} from '../screens/practice/routes';
import type {Routes, ScreenProps} from '../screens/routes';
import {SCOUTING_SCREENS} from '../screens/scouting/routes';
import {SETTINGS_SCREENS} from '../screens/settings/routes';
import type {AppTheme} from '../theme/createTheme';
import {useAppTheme} from '../theme/useAppTheme';

const SCREENS: {[Name in keyof Routes]: ComponentType<ScreenProps<Name>>} = {
  Home: HomeScreen,
  ...MATCH_SCREENS,
  ...PRACTICE_SCREENS,
  ...DRILL_SCREENS,
  ...FIELD_SCREENS,
  ...SCOUTING_SCREENS,
  ...ANALYTICS_SCREENS,
  ...EXPORT_SCREENS,
  ...SETTINGS_SCREENS,
  ...BACKUP_SCREENS,
};

// From iOS 26, a drag anywhere would go back and compete with drags on the field. The edge swipe remains.
const SCREEN_OPTIONS = {headerShown: false, fullScreenGestureEnabled: false};

const Stack = createNativeStackNavigator();

function createNavigationTheme({dark, colors}: AppTheme): Theme {
  const {accent, background, card, text, outline, error} = colors;
  return {
    ...(dark ? DarkTheme : DefaultTheme),
    colors: {primary: accent, background, card, text, border: outline, notification: error},
  };
}

export function RootNavigator(): ReactElement {
  const theme = useAppTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator initialRouteName="Home" screenOptions={SCREEN_OPTIONS}>
        {Object.entries(SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
