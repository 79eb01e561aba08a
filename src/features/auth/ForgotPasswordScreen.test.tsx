import { screen } from '@testing-library/react-native';

import { ApiError } from '@/api';
import { renderApp, TEST_LOGIN } from '@/testing';
import { fillFields, pressControl } from '@/testing/interactions';

async function openFromWelcome(email = TEST_LOGIN.email) {
  const services = await renderApp({ isSignedIn: false });
  await fillFields({ Email: email });
  await pressControl('Forgot password?');
  return services;
}

it('sends the link to the address typed on Welcome', async () => {
  const { api } = await openFromWelcome('investor+corsica@example.com');
  const requestEmail = jest.spyOn(api, 'requestPasswordResetEmail');

  await pressControl('Send link');

  expect(requestEmail).toHaveBeenCalledWith('investor+corsica@example.com');
  expect(screen.getByText(/Check your inbox/)).toBeOnTheScreen();
});

it('reports a rate limit instead of a sent link', async () => {
  const { api } = await openFromWelcome();
  jest
    .spyOn(api, 'requestPasswordResetEmail')
    .mockRejectedValue(new ApiError('refused', { code: 'rate_limited' }));

  await pressControl('Send link');

  expect(screen.getByText(/Too many attempts/)).toBeOnTheScreen();
  expect(screen.queryByText(/Check your inbox/)).toBeNull();
});
