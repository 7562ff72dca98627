import Constants from 'expo-constants';
import { z } from 'zod';

const DEVELOPMENT_API_PORT = 8000;

// The values that app.config.ts puts in `extra`.
const extraSchema = z.object({
  apiUrl: z.url().optional(),
  mapboxToken: z.string().optional(),
  hasGoogleMapsApiKey: z.boolean(),
});

export interface AppSettings {
  apiUrl: string;
  mapboxToken?: string;
  hasGoogleMapsApiKey: boolean;
}

/** A development build defaults to the computer that serves its bundle. */
function getDefaultApiUrl(): string {
  const bundlerHost = Constants.expoConfig?.hostUri?.split(':')[0];
  if (!bundlerHost) throw new Error('API_URL was not set when this app was built');
  return `http://${bundlerHost}:${DEVELOPMENT_API_PORT}`;
}

export function readAppSettings(): AppSettings {
  const extra = extraSchema.parse(Constants.expoConfig?.extra);
  return { ...extra, apiUrl: (extra.apiUrl ?? getDefaultApiUrl()).replace(/\/$/, '') };
}
