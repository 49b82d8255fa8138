import {fireEvent, screen} from '@testing-library/react-native';

import {pressControl, renderApp} from '../../../test/renderApp';

let app;

beforeEach(async () => {
  app = await renderApp();
  await pressControl('Settings');
});

async function lowerVolume(stepCount) {
  const slider = screen.getByLabelText('Cue volume');
  for (let step = 0; step < stepCount; step++) {
    await fireEvent(slider, 'accessibilityAction', {nativeEvent: {actionName: 'decrement'}});
  }
}

it('starts with "Pro dark mode" on', () => {
  expect(screen.getByRole('switch', {name: 'Pro dark mode'})).toBeChecked();
});

it('sets the system scheme to "light" when "Pro dark mode" is switched off', async () => {
  await pressControl('Pro dark mode', 'switch');

  expect(app.setColorScheme).toHaveBeenLastCalledWith('light');
});

it('plays a beep and the start horn on "Test sound"', async () => {
  await pressControl('Test sound');

  await app.advanceTime(3000);

  expect(app.audioDevice.listPlayedSounds().map(({sound}) => sound)).toEqual(['beep', 'startHorn']);
});

it('shows a notice when the test sound cannot play', async () => {
  app.audioDevice.isUnavailable = true;

  await pressControl('Test sound');
  await app.advanceTime(500);

  expect(screen.getByText(/^Sound is not available right now/)).toBeOnTheScreen();
});

it("lowers the volume by 10% on a screen reader's decrement", async () => {
  await lowerVolume(1);

  expect(screen.getByLabelText('Cue volume')).toHaveAccessibilityValue({text: '90%'});
});

it('stops the volume at 0%', async () => {
  await lowerVolume(11);

  expect(screen.getByLabelText('Cue volume')).toHaveAccessibilityValue({text: '0%'});
});

it('explains the screen flash at volume 0', async () => {
  await lowerVolume(10);

  expect(screen.getByText('Clocks flash the screen at each cue instead.')).toBeOnTheScreen();
});

it('keeps the selected theme when storage is full', async () => {
  await app.storage.setFull(true);

  await pressControl('Theme 4, Blaze', 'radio');

  await screen.findByText('Storage full — nothing was lost from the current screen');
  expect(screen.getByLabelText('Theme 4, Blaze')).toBeChecked();
});

it('asks for the typed confirmation on "Delete all data"', async () => {
  await pressControl('Delete all data');

  expect(await screen.findByLabelText('Type DELETE to confirm')).toBeOnTheScreen();
});
