import type { Route } from './routes';

export function createChatStandIn() {
  const state = {};
  const routes: Route[] = [];
  return { state, routes };
}
