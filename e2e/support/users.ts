import { randomUUID } from 'node:crypto';

import type { APIRequestContext } from '@playwright/test';

import type { SignInResult } from '@/services/api/generated';

import { ApiClient, LICENCE_PATH } from './api';

export interface TestUser {
  id: string;
  email: string;
  token: string;
  api: ApiClient;
}

export interface UserOptions {
  fullName?: string;
  hasProfile?: boolean;
  hasBoatLicence?: boolean;
  isOwner?: boolean;
}

export function createEmailAddress(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

export async function signInAs(request: APIRequestContext, email: string): Promise<TestUser> {
  const { token, user } = await new ApiClient(request).post<SignInResult>('/dev/sessions', {
    email,
  });
  return { id: user.id, email, token, api: new ApiClient(request, token) };
}

export async function createUser(
  request: APIRequestContext,
  { fullName = 'Alex Morgan', hasProfile = true, hasBoatLicence, isOwner }: UserOptions = {},
): Promise<TestUser> {
  const user = await signInAs(request, createEmailAddress());
  if (!hasProfile) return user;

  const uploadLicence = async () => (await user.api.uploadImage('licence', LICENCE_PATH)).id;
  await user.api.patch('/me', {
    fullName,
    phone: '+13055550123',
    birthDate: '1990-05-17',
    licenceImageId: await uploadLicence(),
    boatLicenceImageId: hasBoatLicence ? await uploadLicence() : undefined,
    roles: isOwner ? ['renter', 'owner'] : undefined,
  });
  return user;
}

export async function readSignInCode(api: ApiClient, address: string): Promise<string> {
  const { items } = await api.get<{ items: { body: string }[] }>('/dev/sent-messages', {
    to: address,
  });
  const code = /\b\d{6}\b/.exec(items[0]?.body ?? '')?.[0];
  if (!code) throw new Error(`No sign-in code was sent to ${address}`);
  return code;
}
