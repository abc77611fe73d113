import { expect, it, jest } from '@jest/globals';
import { createTestServices } from '@lodgepole/dev/fakes/testServices';
import { screen, userEvent } from '@testing-library/react-native';

import { renderWithServices } from '../../../__tests__/support/renderWithServices';
import { LoadFailure } from '../LoadFailure';

it('names the missing connection when the phone is offline', async () => {
  const services = createTestServices();
  services.network.setOnline(false);

  await renderWithServices(<LoadFailure subject="this trail" onRetry={jest.fn()} />, services);

  expect(screen.getByText('Connect to load this trail.')).toBeOnTheScreen();
});

it('calls onRetry when Try again is pressed', async () => {
  const onRetry = jest.fn();
  await renderWithServices(<LoadFailure subject="this trail" onRetry={onRetry} />);

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(onRetry).toHaveBeenCalledTimes(1);
});
