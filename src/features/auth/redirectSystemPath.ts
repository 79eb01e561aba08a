/**
 * Android also delivers Google's sign-in redirect to the router, where it matches no route.
 * Returning null keeps the current screen, and expo-auth-session still receives the URL.
 */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.includes('oauthredirect') ? null : path;
}
