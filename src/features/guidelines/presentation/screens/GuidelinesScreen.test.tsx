import { screen } from '@testing-library/react-native';

import { renderApp } from '@/testing/renderApp';

test('lists the five guidelines in order', async () => {
  await renderApp('Guidelines');

  const headings = screen.getAllByRole('heading', { name: /^\d\./ });
  expect(headings.map((heading) => heading.props.children)).toEqual([
    '1. Avoid glare',
    '2. Use a plain, dark background',
    '3. Keep other objects out',
    '4. Show all edges, flat',
    '5. Keep the text sharp',
  ]);
});

test('shows a good and a bad example for each guideline', async () => {
  await renderApp('Guidelines');

  expect(screen.getAllByRole('img', { name: /^Good/ })).toHaveLength(5);
  expect(screen.getAllByRole('img', { name: /^Bad/ })).toHaveLength(5);
});
