import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

import {App} from '../src/app/App';
import {createTestAdapters} from './createTestServices';

/** Renders the whole app on Home, and returns its fake adapters with `advanceTime`. Options are those of createTestAdapters. */
export async function renderApp(options = {}) {
  const adapters = await createTestAdapters(options);
  await render(<App adapters={adapters} />);
  await screen.findByRole('heading', {name: 'Tournament Timer'});
  // Lets the queries of the Home tiles resolve.
  await act(() => new Promise(resolve => setTimeout(resolve)));
  return {...adapters, advanceTime: durationMs => act(async () => adapters.clock.advanceTime(durationMs))};
}

export async function pressControl(name, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, {name}));
}

export async function typeText(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Rotates the window and back. */
export async function rotateWindow() {
  const window = Dimensions.get('window');
  await act(async () => Dimensions.set({window: {...window, width: window.height, height: window.width}}));
  await act(async () => Dimensions.set({window}));
}
