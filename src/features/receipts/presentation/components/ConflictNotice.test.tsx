import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { FakeReceiptServer } from '@/testing/api/FakeReceiptServer';
import { RECEIPT_VALUES } from '@/testing/receiptFactories';
import { renderApp } from '@/testing/renderApp';
import { createTestAccount } from '@/testing/testAccount';

/** Resends a receipt as ¥1,500 after `changeRemote` has run, and opens it when that is refused. */
async function renderConflict(changeRemote: (server: FakeReceiptServer, id: string) => void) {
  const account = createTestAccount();
  const { id } = await account.addReceipt({ status: 'sent' });
  await account.commands.reopenReceipt(id);
  await account.commands.confirmReceipt(id, { ...RECEIPT_VALUES, amountYen: 1500 });
  changeRemote(account.server, id);
  await renderApp('Receipts', { account });
  fireEvent.press(await screen.findByRole('button', { name: /あおば文具店.*(Failed|Imported)$/ }));
  return { account, id };
}

describe('changed on another device', () => {
  const editRemote = (server: FakeReceiptServer, id: string) =>
    server.editReceipt(id, { amountYen: 1800 });

  test('shows both versions', async () => {
    await renderConflict(editRemote);

    expect(await screen.findByTestId('local-version')).toHaveTextContent(/This device.*¥1,500/);
    expect(screen.getByTestId('remote-version')).toHaveTextContent(/Other device.*¥1,800/);
  });

  test('overwrites the server with the local version when that is chosen', async () => {
    const { account, id } = await renderConflict(editRemote);

    fireEvent.press(await screen.findByRole('button', { name: 'Send this version' }));

    await waitFor(() => expect(account.server.records.get(id)?.amountYen).toBe(1500));
  });

  test('drops the local edits when the other version is chosen', async () => {
    const { account, id } = await renderConflict(editRemote);

    fireEvent.press(await screen.findByRole('button', { name: 'Keep the other version' }));

    await waitFor(async () =>
      expect(await account.findReceipt(id)).toMatchObject({ status: 'sent', amountYen: 1800 }),
    );
  });
});

test('sends a receipt that another device deleted as a new one', async () => {
  const { account } = await renderConflict((server, id) => server.deleteReceipt(id));

  fireEvent.press(await screen.findByRole('button', { name: 'Send as a new receipt' }));

  await waitFor(() =>
    expect([...account.server.records.values()]).toMatchObject([{ revision: 1, amountYen: 1500 }]),
  );
});

describe('imported during an edit', () => {
  test('lists only the edits that were not applied', async () => {
    await renderConflict((server, id) => server.importReceipt(id));

    await screen.findByRole('heading', { name: 'Some edits were not applied' });
    expect(screen.getByText('¥1,500')).toBeOnTheScreen();
    expect(screen.queryByText('Payee')).toBeNull();
  });

  test('removes the notice once it is acknowledged', async () => {
    await renderConflict((server, id) => server.importReceipt(id));

    fireEvent.press(await screen.findByRole('button', { name: 'Got it' }));

    await waitFor(() => expect(screen.queryByText('Some edits were not applied')).toBeNull());
  });
});
