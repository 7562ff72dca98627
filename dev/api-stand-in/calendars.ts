import type { Route } from './routes';

export function createCalendarsStandIn() {
  const state = {};
  const routes: Route[] = [];
  return { state, routes };
}
