import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { THEMES } from '@/infrastructure/theme/colors';
import { fakeApi } from '@/testing/api/fakeApi';
import { pressButton } from '@/testing/buttons';
import { renderApp } from '@/testing/renderApp';
import { createTestAccount, STAFF_ACCOUNT } from '@/testing/testAccount';
import { createFakeDialogs } from '@/testing/testServices';

jest.mock('@/infrastructure/config/environment', () => ({
  ...jest.requireActual('@/infrastructure/config/environment'),
  APP_VERSION: '2.3.4',
}));

test('shows the name, role and assembly of the account', async () => {
  await renderApp('Settings', { account: createTestAccount({ account: STAFF_ACCOUNT }) });

  expect(screen.getByText('佐藤 一郎')).toBeOnTheScreen();
  expect(screen.getByText('Secretariat staff')).toBeOnTheScreen();
  expect(screen.getByText('若葉市議会')).toBeOnTheScreen();
});

test('shows the app version', async () => {
  await renderApp('Settings');

  expect(screen.getByText('Reshipa 2.3.4')).toBeOnTheScreen();
});

test('changes the language', async () => {
  await renderApp('Settings');
  await pressButton(/^Language/);

  await userEvent.press(screen.getByRole('radio', { name: '日本語' }));

  expect(screen.getByRole('heading', { name: '設定' })).toBeOnTheScreen();
});

test('changes the appearance', async () => {
  await renderApp('Settings');
  await pressButton(/^Appearance/);

  await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(screen.getByText('山田 花子')).toHaveStyle({ color: THEMES.dark.colors.text });
});

test.each(['Guidelines', 'Support', 'Feedback', 'Licences'])('opens %s', async (name) => {
  await renderApp('Settings');

  await pressButton(name);

  expect(await screen.findByRole('heading', { name: new RegExp(name, 'i') })).toBeOnTheScreen();
});

describe('sign out', () => {
  async function pressSignOut({ hasDraft, isConfirmed }: Record<string, boolean>) {
    const account = createTestAccount();
    const { id } = await account.addReceipt({ status: hasDraft ? 'draft' : 'sent' });
    const dialogs = createFakeDialogs(isConfirmed);
    await renderApp('Settings', { account, services: { dialogs } });
    await pressButton('Sign out');
    await waitFor(() => expect(dialogs.confirmDestructiveAction).toHaveBeenCalled());
    const [request] = dialogs.confirmDestructiveAction.mock.lastCall;
    return { request, findReceipt: () => account.findReceipt(id) };
  }

  test('warns about unsent receipts', async () => {
    const { request } = await pressSignOut({ hasDraft: true, isConfirmed: false });

    expect(request).toMatchObject({
      title: 'You have 1 unsent receipt',
      confirmLabel: 'Discard and sign out',
    });
  });

  test('asks without a warning when everything is sent', async () => {
    const { request } = await pressSignOut({ hasDraft: false, isConfirmed: false });

    expect(request).toMatchObject({ title: 'Sign out?', confirmLabel: 'Sign out' });
  });

  test('opens one dialog for a double tap', async () => {
    const dialogs = createFakeDialogs(false);
    dialogs.confirmDestructiveAction.mockReturnValue(new Promise(() => {}));
    await renderApp('Settings', { services: { dialogs } });

    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(dialogs.confirmDestructiveAction).toHaveBeenCalledTimes(1);
  });

  test('changes nothing when the warning is cancelled', async () => {
    const { findReceipt } = await pressSignOut({ hasDraft: true, isConfirmed: false });

    expect(await findReceipt()).toMatchObject({ status: 'draft' });
    expect(fakeApi.getRequests('DELETE /auth/session')).toEqual([]);
  });

  test('discards unsent receipts and ends the session when the warning is confirmed', async () => {
    const { findReceipt } = await pressSignOut({ hasDraft: true, isConfirmed: true });

    await waitFor(() => expect(fakeApi.getRequests('DELETE /auth/session')).toHaveLength(1));
    expect(await findReceipt()).toBeNull();
  });
});
