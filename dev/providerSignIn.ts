import type { ProviderSignIn } from '@/services/providerSignIn';

/** The development server and the in-memory API accept the ID token `dev:<email address>`. */
export const signInWithDevProvider: ProviderSignIn = async () => 'dev:google.user@example.com';
