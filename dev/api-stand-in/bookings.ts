import type { Route } from './routes';

export function createBookingsStandIn() {
  const state = {};
  const routes: Route[] = [];
  return { state, routes };
}
