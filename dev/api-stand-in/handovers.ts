import type { Route } from './routes';

export function createHandoversStandIn() {
  const state = {};
  const routes: Route[] = [];
  return { state, routes };
}
