import type { Route } from './routes';

export function createPrivacyStandIn() {
  const state = {};
  const routes: Route[] = [];
  return { state, routes };
}
