import {createNavigationContainerRef, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, renderHook} from '@testing-library/react-native';

import {useBackdropPlayState} from './useBackdropPlayState';

const Stack = createNativeStackNavigator();

async function renderOnCoveredScreen() {
  const navigation = createNavigationContainerRef();
  const Navigator = ({children}) => (
    <NavigationContainer ref={navigation}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="First">{() => children}</Stack.Screen>
        <Stack.Screen name="Second">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
  const {result} = await renderHook(useBackdropPlayState, {wrapper: Navigator});
  await act(() => navigation.navigate('Second'));
  return {result, navigation};
}

it('returns "running" outside a navigator', async () => {
  const {result} = await renderHook(useBackdropPlayState);

  expect(result.current).toBe('running');
});

it('returns "paused" while another screen has the focus', async () => {
  const {result} = await renderOnCoveredScreen();

  expect(result.current).toBe('paused');
});

it('returns "running" when the focus returns', async () => {
  const {result, navigation} = await renderOnCoveredScreen();

  await act(() => navigation.goBack());

  expect(result.current).toBe('running');
});
