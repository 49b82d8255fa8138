import {render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {ThemeProvider} from 'react-native-paper';

import {pressControl} from '../../test/renderApp';
import {createTheme} from '../theme/createTheme';
import {DEFAULT_PALETTE} from '../theme/palettes';
import {ErrorBoundary} from './ErrorBoundary';

it('renders its children again on retry after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const Child = jest.fn(() => {
    throw new Error('Render failed');
  });
  await render(
    <ThemeProvider theme={createTheme(DEFAULT_PALETTE, true)}>
      <ErrorBoundary>
        <Child />
      </ErrorBoundary>
    </ThemeProvider>,
  );
  Child.mockImplementation(() => <Text>Recovered</Text>);

  await pressControl('Try again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
