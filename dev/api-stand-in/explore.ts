import type { Route } from './routes';

export function createExploreStandIn() {
  const state = {};
  const routes: Route[] = [];
  return { state, routes };
}
