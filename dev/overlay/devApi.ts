import type { SignInResult } from '@/services/api/generated';

import { getApiUrl } from '../settings';

async function callDevRoute<Result>(path: string, body?: object): Promise<Result> {
  const response = await fetch(`${getApiUrl()}/dev${path}`, {
    method: body ? 'POST' : 'GET',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`/dev${path} answered ${response.status}`);
  return response.json();
}

export function createSession(email: string): Promise<SignInResult> {
  return callDevRoute('/sessions', { email });
}

export async function findLastCode(): Promise<string | null> {
  const { items } = await callDevRoute<{ items: { to: string; body: string }[] }>('/sent-messages');
  const message = items.find(({ body }) => body.includes('sign-in code'));
  return message ? `${/\b\d{6}\b/.exec(message.body)?.[0]} for ${message.to}` : null;
}

export async function advanceServerClock(advanceSeconds: number): Promise<void> {
  await callDevRoute('/clock', { advanceSeconds });
}
