import { existsSync } from 'node:fs';
import path from 'node:path';

export const API_PORT = Number(process.env.E2E_PORT ?? 9400);
export const APP_PORT = API_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://127.0.0.1:${APP_PORT}`;

/** A database of the tests' own, on the server that `DATABASE_URL` names. */
export const DATABASE_URL = new URL(
  `/rendita_e2e_${API_PORT}${new URL(process.env.DATABASE_URL ?? 'postgresql:///').search}`,
  process.env.DATABASE_URL ?? 'postgresql:///',
).href;

export function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)),
    );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  }
  return executablePath;
}
