import { act, fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '@/api';
import { advanceTime, renderApp, TEST_LOGIN } from '@/testing';
import { fillFields, pressControl } from '@/testing/interactions';

async function submitSignIn({ email = TEST_LOGIN.email, password = TEST_LOGIN.password } = {}) {
  await fillFields({ Email: email, Password: password });
  await pressControl('Sign in');
}

async function renderWithLoginError(error) {
  const services = await renderApp({ isSignedIn: false });
  jest.spyOn(services.api, 'login').mockRejectedValueOnce(error);
  return services;
}

describe('signing in', () => {
  it('opens the stack for a returning user', async () => {
    await renderApp({ isSignedIn: false });
    await submitSignIn();
    expect(screen.getByTestId('top-card')).toBeOnTheScreen();
  });

  it('opens onboarding on first use', async () => {
    await renderApp({ isSignedIn: false, user: { isOnboarded: false } });
    await submitSignIn();
    expect(screen.getByText('Your financing')).toBeOnTheScreen();
  });

  it('ignores spaces and capitals around the email address', async () => {
    await renderApp({ isSignedIn: false });
    await submitSignIn({ email: ' Investor@Example.com ' });
    expect(screen.getByTestId('top-card')).toBeOnTheScreen();
  });

  it('sends one request for a double tap', async () => {
    const { api } = await renderApp({ isSignedIn: false });
    const login = jest.spyOn(api, 'login').mockReturnValue(new Promise(() => {}));
    await fillFields({ Email: TEST_LOGIN.email, Password: TEST_LOGIN.password });

    fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
    await pressControl('Sign in');

    expect(login).toHaveBeenCalledTimes(1);
  });

  it('reveals the password on request', async () => {
    await renderApp({ isSignedIn: false });
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
    await pressControl('Show password');
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('errors', () => {
  it('names each empty field', async () => {
    await renderApp({ isSignedIn: false });
    await pressControl('Sign in');
    expect(screen.getByText('Enter your email address')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password')).toBeOnTheScreen();
  });

  it('reports a wrong password and keeps the email address', async () => {
    await renderApp({ isSignedIn: false });
    await submitSignIn({ password: 'not the password' });
    expect(screen.getByText('Wrong email address or password.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(TEST_LOGIN.email);
  });

  it.each([
    ['a rate limit', new ApiError('refused', { code: 'rate_limited' }), /Too many attempts/],
    ['a timeout', new ApiError('timeout'), /taking too long/],
    ['an unreachable server', new ApiError('network'), /can’t be reached/],
    ['a server error', new ApiError('server'), /having trouble/],
  ])('explains %s', async (_, error, expectedMessage) => {
    await renderWithLoginError(error);
    await submitSignIn();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('signs in on a retry after a timeout', async () => {
    await renderWithLoginError(new ApiError('timeout'));
    await submitSignIn();
    await pressControl('Sign in');
    expect(screen.getByTestId('top-card')).toBeOnTheScreen();
  });

  it('explains an expired session', async () => {
    const { api } = await renderApp({ initialUrl: '/settings' });
    jest
      .spyOn(api, 'exportAccount')
      .mockRejectedValue(new ApiError('refused', { code: 'unauthenticated' }));
    await pressControl('Export my data');
    expect(screen.getByText(/Sign in again to carry on/)).toBeOnTheScreen();
    expect(screen.getAllByText(/Your session has expired/)).toHaveLength(1);
  });
});

describe('an unverified email address', () => {
  const unverifiedError = new ApiError('refused', { code: 'email_not_verified' });

  it('resends the link to the address that was refused', async () => {
    const { api } = await renderWithLoginError(unverifiedError);
    const requestEmail = jest.spyOn(api, 'requestVerificationEmail');
    await submitSignIn();
    await fillFields({ Email: 'edited@example.com' });

    await pressControl('Resend link');

    expect(requestEmail).toHaveBeenCalledWith(TEST_LOGIN.email);
    expect(screen.getByText(/New link sent/)).toBeOnTheScreen();
  });

  it('reports a failure to resend', async () => {
    const { api } = await renderWithLoginError(unverifiedError);
    jest.spyOn(api, 'requestVerificationEmail').mockRejectedValue(new ApiError('timeout'));
    await submitSignIn();

    await pressControl('Resend link');

    expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('shows the banner and disables the button', async () => {
    await renderApp({ isSignedIn: false, isOnline: false });
    expect(screen.getByText('You are offline')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  });

  it('does not submit from the keyboard', async () => {
    const { api } = await renderApp({ isSignedIn: false, isOnline: false });
    const login = jest.spyOn(api, 'login');
    await fillFields({ Email: TEST_LOGIN.email, Password: TEST_LOGIN.password });

    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    await advanceTime();

    expect(login).not.toHaveBeenCalled();
  });

  it('keeps the typed credentials until the connection returns', async () => {
    const services = await renderApp({ isSignedIn: false, isOnline: false });
    await fillFields({ Email: TEST_LOGIN.email, Password: TEST_LOGIN.password });

    act(() => services.setOnline(true));
    await pressControl('Sign in');

    expect(screen.getByTestId('top-card')).toBeOnTheScreen();
  });
});
