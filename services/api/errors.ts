import { isAxiosError } from 'axios';
import { z } from 'zod';

import { errorStrings } from '@/constants/strings/errors';

/** A plain object, because RTK Query keeps it in the store. `message` is in the user's words. */
export interface ApiError {
  kind: 'response' | 'timeout' | 'unreachable' | 'unexpected';
  status: number | null;
  code: string;
  message: string;
  /** Messages by camelCase field name. */
  fields: Record<string, string>;
}

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).nullish(),
});

const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];
// What a reverse proxy answers while the API behind it is down.
const GATEWAY_STATUSES = [502, 503, 504];

export function createApiError(
  kind: Exclude<ApiError['kind'], 'response'>,
  status: number | null = null,
): ApiError {
  return { kind, status, code: kind, message: errorStrings[kind], fields: {} };
}

function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'kind' in error && 'fields' in error;
}

/** A failed download carries its JSON error as bytes. */
function decodeBody(data: unknown): unknown {
  if (!(data instanceof ArrayBuffer)) return data;
  try {
    return JSON.parse(new TextDecoder().decode(data));
  } catch {
    return null;
  }
}

/** Accepts anything that a query, a mutation or `unwrap()` can fail with. */
export function toApiError(error: unknown): ApiError {
  if (isApiError(error)) return error;
  if (!isAxiosError(error) || error.code === 'ERR_CANCELED') return createApiError('unexpected');
  if (!error.response) {
    return createApiError(TIMEOUT_CODES.includes(error.code ?? '') ? 'timeout' : 'unreachable');
  }

  const { status, data } = error.response;
  const body = errorBodySchema.safeParse(decodeBody(data)).data;
  if (!body) {
    return createApiError(GATEWAY_STATUSES.includes(status) ? 'unreachable' : 'unexpected', status);
  }
  return { kind: 'response', status, ...body, fields: body.fields ?? {} };
}

export function getErrorMessage(error: unknown): string {
  return toApiError(error).message;
}
