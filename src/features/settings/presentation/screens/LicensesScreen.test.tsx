import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '@/testing/renderApp';

jest.mock('../../data/generated/licenses.json', () => ({
  packages: [
    { name: 'first-package', version: '1.2.0', license: 'MIT', textIndex: 0 },
    { name: 'second-package', version: '0.3.1', license: 'ISC', textIndex: 1 },
  ],
  texts: ['Example licence\n\nA line that is\nwrapped.', ''],
}));

beforeEach(() => renderApp('Licenses'));

test('lists each package with its version and licence', async () => {
  const row = await screen.findByRole('button', { name: /first-package/ });

  expect(row).toHaveTextContent(/1\.2\.0 · MIT/);
});

test('shows the licence text in unwrapped paragraphs', async () => {
  await userEvent.press(await screen.findByRole('button', { name: /first-package/ }));

  expect(screen.getByText(/^Example licence/)).toHaveProp(
    'children',
    'Example licence\n\nA line that is wrapped.',
  );
});

test('says when a package has no licence file', async () => {
  await userEvent.press(await screen.findByRole('button', { name: /second-package/ }));

  expect(screen.getByText(/does not include the full text/)).toBeOnTheScreen();
});
