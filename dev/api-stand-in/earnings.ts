import type { Route } from './routes';

export function createEarningsStandIn() {
  const state = {};
  const routes: Route[] = [];
  return { state, routes };
}
