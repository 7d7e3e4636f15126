import { fireEvent, screen } from '@testing-library/react-native';

import { fakeApi } from '@/testing/api/fakeApi';
import { pressButton } from '@/testing/buttons';
import { renderApp } from '@/testing/renderApp';
import { createTestAccount, STAFF_ACCOUNT } from '@/testing/testAccount';
import { createFakeDialogs } from '@/testing/testServices';

function fillForm({ subject = '送信できない', body = '昨日から送信に失敗します。' } = {}) {
  fireEvent.changeText(screen.getByLabelText('Subject'), subject);
  fireEvent.changeText(screen.getByLabelText('Message'), body);
}

function getRequestBodies() {
  return fakeApi.getRequests('POST /support').map(({ body }) => body);
}

describe('FAQ', () => {
  beforeEach(() => renderApp('Support'));

  test('has at least eight questions', () => {
    expect(screen.getAllByRole('button', { expanded: false }).length).toBeGreaterThanOrEqual(8);
  });

  test('shows an answer when its question is pressed', async () => {
    await pressButton('Do I need to keep the paper receipt?');

    expect(screen.getByText(/^Yes, keep it after sending/)).toBeOnTheScreen();
  });
});

describe('contact form', () => {
  beforeEach(() => renderApp('Support'));

  test('leaves the text to the input method', () => {
    fillForm({ subject: 'そうしん' });

    const { value, defaultValue, maxLength } = screen.getByLabelText('Subject').props;
    expect([value, defaultValue, maxLength]).toEqual([undefined, undefined, undefined]);
  });

  test('refuses fields that hold only white space', async () => {
    fillForm({ subject: '\u3000', body: ' \n' });

    await pressButton('Send');

    expect(await screen.findByText('Subject is required.')).toBeOnTheScreen();
    expect(screen.getByText('Message is required.')).toBeOnTheScreen();
    expect(getRequestBodies()).toEqual([]);
  });

  test('names the limit and the length of a text that is too long', async () => {
    fillForm({ subject: '𠮷'.repeat(201) });

    await pressButton('Send');

    expect(await screen.findByText('Use at most 200 characters (now 201).')).toBeOnTheScreen();
  });

  test('disables Send while the request runs', async () => {
    fakeApi.overrideRoute('POST /support', () => new Promise(() => {}));
    fillForm();

    await pressButton('Send');

    expect(await screen.findByRole('button', { name: 'Send', busy: true })).toBeDisabled();
  });

  test('sends the trimmed values', async () => {
    fillForm({ subject: ' 件名 ', body: '内容\n' });

    await pressButton('Send');

    expect(await screen.findByText('Your message has been sent')).toBeOnTheScreen();
    expect(getRequestBodies()).toEqual([{ id: expect.any(String), subject: '件名', body: '内容' }]);
  });

  test('repeats the same id and values when Retry follows a failure', async () => {
    fakeApi.overrideRoute('POST /support', () => 'timeout');
    fillForm();
    await pressButton('Send');
    await screen.findByText('Could not send. The server did not respond.');
    fakeApi.restoreRoute('POST /support');

    await pressButton('Retry');

    await screen.findByText('Your message has been sent');
    const [firstBody, secondBody] = getRequestBodies();
    expect(secondBody).toEqual(firstBody);
  });
});

describe('after the session expired during Send', () => {
  async function sendWithExpiredSession(account = createTestAccount()) {
    await renderApp('Support', { account });
    fillForm({ body: '長い説明' });
    fakeApi.expireSessions();
    await pressButton('Send');
    await screen.findByText(/session has expired/);
    screen.unmount();
  }

  test('the same account gets its text back', async () => {
    await sendWithExpiredSession();

    await renderApp('Support');

    expect(screen.getByDisplayValue('長い説明')).toBeOnTheScreen();
  });

  test('another account gets an empty form', async () => {
    await sendWithExpiredSession(createTestAccount({ account: STAFF_ACCOUNT }));

    await renderApp('Support');

    expect(screen.queryByDisplayValue('長い説明')).toBeNull();
  });
});

describe('Back', () => {
  test.each([
    { title: 'closes an empty form', hasInput: false, isConfirmed: false, isOpen: false },
    { title: 'keeps the input on cancel', hasInput: true, isConfirmed: false, isOpen: true },
    { title: 'discards the input on confirm', hasInput: true, isConfirmed: true, isOpen: false },
  ])('$title', async ({ hasInput, isConfirmed, isOpen }) => {
    await renderApp('Support', { services: { dialogs: createFakeDialogs(isConfirmed) } });
    fillForm({ subject: hasInput ? '件名' : '', body: '' });

    await pressButton('Back');

    expect(screen.queryAllByLabelText('Subject')).toHaveLength(isOpen ? 1 : 0);
  });
});
