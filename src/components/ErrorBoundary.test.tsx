import '../utils/i18n';

import {fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import {ErrorBoundary} from './ErrorBoundary';

test('mounts the app again after a crash', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let shouldThrow = true;
  function CrashingScreen() {
    if (shouldThrow) {
      throw new Error('render failed');
    }
    return <Text>Inicio</Text>;
  }
  render(<CrashingScreen />, {wrapper: ErrorBoundary});

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', {name: 'Volver a empezar'}));

  expect(await screen.findByText('Inicio')).toBeVisible();
});
