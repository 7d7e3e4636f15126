import { screen, userEvent } from '@testing-library/react-native';

import { fakeApi } from '@/testing/api/fakeApi';
import { pressButton } from '@/testing/buttons';
import { setOnline } from '@/testing/network';
import { renderApp } from '@/testing/renderApp';

function selectFourStars() {
  return userEvent.press(screen.getByRole('radio', { name: '4 stars, Satisfied' }));
}

test('starts without a rating', async () => {
  await renderApp('Feedback');

  expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(5);
});

test('requires a rating', async () => {
  await renderApp('Feedback');

  await pressButton('Send');

  expect(await screen.findByRole('alert')).toHaveTextContent('Choose a rating.');
});

test('sends one request with the rating and the comment', async () => {
  await renderApp('Feedback');
  await selectFourStars();
  await userEvent.paste(screen.getByLabelText('Comment (optional)'), '便利です');

  await pressButton('Send');

  expect(await screen.findByText('Thank you for your feedback')).toBeOnTheScreen();
  expect(fakeApi.getRequests('POST /feedback')).toMatchObject([
    { body: { rating: 4, comment: '便利です' } },
  ]);
});

test('disables Send while the request runs', async () => {
  fakeApi.overrideRoute('POST /feedback', () => new Promise(() => {}));
  await renderApp('Feedback');
  await selectFourStars();

  await pressButton('Send');

  expect(await screen.findByRole('button', { name: 'Send', busy: true })).toBeDisabled();
});

test('closes without a confirmation after success', async () => {
  const { services } = await renderApp('Feedback');
  await selectFourStars();

  await pressButton('Send');

  expect(await screen.findByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
  expect(services.dialogs.confirmDestructiveAction).not.toHaveBeenCalled();
});

test('stays filled and offers a retry after a failure', async () => {
  setOnline(false);
  await renderApp('Feedback');
  await selectFourStars();
  await userEvent.paste(screen.getByLabelText('Comment (optional)'), '便利です');

  await pressButton('Send');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^4 stars/ })).toBeChecked();
  expect(screen.getByLabelText('Comment (optional)')).toHaveDisplayValue('便利です');
});

test('hides Retry when the input is discarded', async () => {
  setOnline(false);
  await renderApp('Feedback');
  await selectFourStars();
  await pressButton('Send');
  await screen.findByRole('button', { name: 'Retry' });

  await pressButton('Back');

  await screen.findByRole('tab', { name: 'Settings' });
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});
