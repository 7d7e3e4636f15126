import { fireEvent, screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';

import { renderApp } from '@/testing/renderApp';

function getTopScreenStyle() {
  return screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props.statusBarStyle;
}

test('the text is light over the camera', async () => {
  await renderApp('Capture');

  expect(getTopScreenStyle()).toBe('light');
});

test('the style follows the selected tab', async () => {
  await renderApp('Capture');

  fireEvent.press(screen.getByLabelText('Settings'));
  await screen.findByRole('heading', { name: 'Settings' });

  expect(getTopScreenStyle()).toBe('dark');
});

test('a pushed screen has its own style', async () => {
  await renderApp('Guidelines');

  expect(getTopScreenStyle()).toBe('dark');
});

test('iOS does not use the application-wide status bar', async () => {
  await renderApp('Guidelines');

  expect(screen.UNSAFE_queryByType(StatusBar)).toBeNull();
});
