import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Resolves to the provider's ID token, or to null when the user cancels. */
export type ProviderSignIn = () => Promise<string | null>;

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

/** The authorisation code flow with PKCE, in the system browser. */
async function requestGoogleIdToken(clientId: string, redirectUri: string): Promise<string | null> {
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email'],
    // Without it, Google silently reuses the browser's account after a sign-out.
    extraParams: { prompt: 'select_account' },
  });
  const result = await request.promptAsync(GOOGLE_ENDPOINTS);
  if (result.type === 'error' && result.params.error !== 'access_denied') {
    throw new Error('Google rejected the authorisation request.', { cause: result.error });
  }
  if (result.type !== 'success') {
    return null;
  }

  const { code } = result.params;
  if (!code || !request.codeVerifier) {
    throw new Error('The authorisation has no code or no codeVerifier.');
  }
  const { idToken } = await exchangeCodeAsync(
    { clientId, redirectUri, code, extraParams: { code_verifier: request.codeVerifier } },
    GOOGLE_ENDPOINTS,
  );
  if (!idToken) {
    throw new Error("Google's token response has no id_token.");
  }
  return idToken;
}

/** Returns null when this platform's client ID is not set, which hides the provider button. */
export function createGoogleSignIn(): ProviderSignIn | null {
  const { clientId, applicationId } =
    Platform.OS === 'ios'
      ? {
          clientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
          applicationId: Constants.expoConfig?.ios?.bundleIdentifier,
        }
      : {
          clientId: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
          applicationId: Constants.expoConfig?.android?.package,
        };
  // Google requires the single slash.
  return clientId ? () => requestGoogleIdToken(clientId, `${applicationId}:/oauthredirect`) : null;
}
