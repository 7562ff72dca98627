import { existsSync } from 'node:fs';
import path from 'node:path';

export const APP_PORT = 8091;
export const API_PORT = 8090;

/** With both variables set, the tests use running servers and start none. */
export const usesRunningServers = Boolean(process.env.E2E_APP_URL && process.env.E2E_API_URL);
export const APP_URL = process.env.E2E_APP_URL ?? `http://127.0.0.1:${APP_PORT}`;
export const API_URL = process.env.E2E_API_URL ?? `http://127.0.0.1:${API_PORT}`;

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

/** A database of that name on the server of DATABASE_URL, so the development data is untouched. */
export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL || 'postgresql:///roadstead_dev');
  url.pathname = `/${databaseName}`;
  return url.href;
}
