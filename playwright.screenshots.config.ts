import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

export default defineConfig({
  ...baseConfig,
  timeout: 300_000,
  use: { ...baseConfig.use, deviceScaleFactor: process.env.SCREENSHOTS === 'quick' ? 1 : 2 },
  projects: baseConfig.projects?.map((project) => ({ ...project, testMatch: '*.screenshots.ts' })),
});
