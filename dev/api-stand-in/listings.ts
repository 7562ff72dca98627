import type { Route } from './routes';

export function createListingsStandIn() {
  const state = {};
  const routes: Route[] = [];
  return { state, routes };
}
