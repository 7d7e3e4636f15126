import { act, render, screen } from '@testing-library/react-native';

import { LocalizationProvider } from '@/infrastructure/localization/LocalizationProvider';

import { RotatingTip } from './RotatingTip';

jest.useFakeTimers();

test('cycles through the five guidelines', async () => {
  render(
    <LocalizationProvider language="en">
      <RotatingTip isPaused={false} />
    </LocalizationProvider>,
  );
  for (const tip of [/glare/, /background/, /other objects/, /all edges/, /blurs/, /glare/]) {
    expect(screen.getByText(tip)).toBeOnTheScreen();
    await act(() => jest.advanceTimersByTimeAsync(5000));
  }
});
