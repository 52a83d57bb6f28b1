import {fireEvent, render, screen} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {App} from '../app';
import './native-styles';

// No native side reports these under Jest. The app's own provider inherits them.
const METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, bottom: 34, left: 0, right: 0},
};

/** Launches the whole app on `createMemoryServices()`. */
export const renderApp = services =>
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );

/** Waits for the control, then presses it. */
export const press = async (name, role = 'button') => {
  fireEvent.press(await screen.findByRole(role, {name}));
};

export const fillIn = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const sees = async text =>
  expect(await screen.findByText(text)).toBeOnTheScreen();
