import type { Route } from './routes';

export function createNotificationsStandIn() {
  const state = {};
  const routes: Route[] = [];
  return { state, routes };
}
