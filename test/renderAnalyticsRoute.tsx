import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, render} from '@testing-library/react-native';

import {prepareEventRecords} from '../dev/datasets/scoutingRecords';
import {AppThemeProvider} from '../src/app/AppThemeProvider';
import {ANALYTICS_SCREENS} from '../src/screens/analytics/routes';
import {EXPORT_SCREENS} from '../src/screens/export/routes';
import {ServicesContext} from '../src/services/ServicesContext';
import {createTestServices} from './createTestServices';

const Stack = createNativeStackNavigator();

/** Stores `events`, renders one route of the analytics and export screens, and returns the services. */
export async function renderAnalyticsRoute(events, name, params) {
  const services = await createTestServices({records: events.flatMap(prepareEventRecords)});
  await render(
    <ServicesContext value={services}>
      <AppThemeProvider>
        <NavigationContainer
          initialState={{routes: [{name, params: {eventId: events[0].event.id, ...params}}]}}
        >
          <Stack.Navigator screenOptions={{headerShown: false}}>
            {Object.entries({...ANALYTICS_SCREENS, ...EXPORT_SCREENS}).map(([screenName, component]) => (
              <Stack.Screen key={screenName} name={screenName} component={component} />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      </AppThemeProvider>
    </ServicesContext>,
  );
  // Lets the screen's queries resolve.
  await act(() => new Promise(resolve => setTimeout(resolve)));
  return services;
}
