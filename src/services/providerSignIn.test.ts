import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import { Platform } from 'react-native';

import { createGoogleSignIn } from './providerSignIn';

jest.mock('expo-auth-session', () => ({ AuthRequest: jest.fn(), exchangeCodeAsync: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: jest.requireActual('../../app.config') }));

const SUCCESS = { type: 'success', params: { code: 'authorisation-code' } };

function signInWithResult(promptResult, tokenResponse = { idToken: 'id-token' }) {
  AuthRequest.mockImplementation(() => ({
    codeVerifier: 'verifier',
    promptAsync: async () => promptResult,
  }));
  exchangeCodeAsync.mockResolvedValue(tokenResponse);
  return createGoogleSignIn()();
}

beforeEach(() => {
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = 'ios-client';
  process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID = 'android-client';
});

it('is unavailable when only the other platform has a client ID', () => {
  delete process.env[`EXPO_PUBLIC_GOOGLE_${Platform.OS.toUpperCase()}_CLIENT_ID`];
  expect(createGoogleSignIn()).toBeNull();
});

it('exchanges the code and its verifier for the ID token', async () => {
  await expect(signInWithResult(SUCCESS)).resolves.toBe('id-token');
  expect(exchangeCodeAsync.mock.lastCall[0]).toEqual({
    clientId: `${Platform.OS}-client`,
    redirectUri: 'app.rendita.mobile:/oauthredirect',
    code: 'authorisation-code',
    extraParams: { code_verifier: 'verifier' },
  });
});

it.each([
  ['closes the browser', { type: 'dismiss' }],
  ['refuses consent', { type: 'error', params: { error: 'access_denied' } }],
])('resolves to null when the user %s', async (_, promptResult) => {
  await expect(signInWithResult(promptResult)).resolves.toBeNull();
});

it('rejects when Google refuses the request', async () => {
  const promptResult = { type: 'error', params: { error: 'invalid_request' } };
  await expect(signInWithResult(promptResult)).rejects.toThrow('rejected');
});

it('rejects a token response without an ID token', async () => {
  await expect(signInWithResult(SUCCESS, {})).rejects.toThrow('id_token');
});
