import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { createAccountStandIn, STAND_IN_TOKEN } from './account';
import { createBookingsStandIn } from './bookings';
import { createCalendarsStandIn } from './calendars';
import { createChatStandIn } from './chat';
import { createEarningsStandIn } from './earnings';
import { createExploreStandIn } from './explore';
import { createHandoversStandIn } from './handovers';
import { createListingsStandIn } from './listings';
import { createNotificationsStandIn } from './notifications';
import { createPrivacyStandIn } from './privacy';
import {
  defineRoute,
  matchRoute,
  StandInError,
  type Route,
  type RouteHandler,
  type RoutePattern,
  type StandInRequest,
} from './routes';

const PUBLIC_PATHS = ['/health', '/auth/options', '/auth/codes', '/auth/sessions'];

function createAreas() {
  return {
    account: createAccountStandIn(),
    bookings: createBookingsStandIn(),
    calendars: createCalendarsStandIn(),
    chat: createChatStandIn(),
    earnings: createEarningsStandIn(),
    explore: createExploreStandIn(),
    handovers: createHandoversStandIn(),
    listings: createListingsStandIn(),
    notifications: createNotificationsStandIn(),
    privacy: createPrivacyStandIn(),
  };
}

type Areas = ReturnType<typeof createAreas>;
type AreaStates = { [Name in keyof Areas]: Areas[Name]['state'] };

async function readRequest(message: IncomingMessage): Promise<StandInRequest> {
  const url = new URL(message.url ?? '/', 'http://localhost');
  const content = await text(message);
  const isJson = content !== '' && message.headers['content-type']?.includes('json');
  return {
    method: message.method ?? 'GET',
    path: url.pathname,
    params: {},
    query: Object.fromEntries(url.searchParams),
    headers: message.headers,
    body: isJson ? JSON.parse(content) : content,
  };
}

function sendJson(response: ServerResponse, status: number, body: unknown): void {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

/** An HTTP server over an in-memory store, with the API's JSON and errors and none of its rules. */
export class ApiStandIn {
  url = '';
  /** Replaces the real time in the `Date` header. */
  currentTime: Date | null = null;
  private areas = createAreas();
  private overrides: Route[] = [];
  private requests: StandInRequest[] = [];
  private readonly server = createServer((message, response) => this.respond(message, response));

  get state(): AreaStates {
    const entries = Object.entries(this.areas).map(([name, area]) => [name, area.state]);
    return Object.fromEntries(entries) as AreaStates;
  }

  async start(): Promise<void> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async stop(): Promise<void> {
    this.server.closeAllConnections();
    await once(this.server.close(), 'close');
  }

  reset(): void {
    this.areas = createAreas();
    this.currentTime = null;
    this.overrides = [];
    this.requests = [];
  }

  /** Replaces a route until the next reset, or until the returned function is called. */
  override<Body>(pattern: RoutePattern, handler: RouteHandler<unknown, Body>): () => void {
    const route = defineRoute(pattern, handler);
    this.overrides.unshift(route);
    return () => {
      this.overrides = this.overrides.filter((override) => override !== route);
    };
  }

  /** Makes a route answer with an error, until the returned function is called. */
  fail(
    pattern: RoutePattern,
    status: number,
    body: Partial<Pick<StandInError, 'code' | 'message' | 'fields'>> = {},
  ): () => void {
    const { code = 'internal_error', message = 'Something went wrong.', fields } = body;
    return this.override(pattern, () => {
      throw new StandInError(status, code, message, fields);
    });
  }

  getRequests(pattern: RoutePattern): StandInRequest[] {
    return this.requests.filter((request) => matchRoute(pattern, request));
  }

  private dispatch(request: StandInRequest): unknown {
    const isAuthorized = request.headers.authorization === `Bearer ${STAND_IN_TOKEN}`;
    if (!isAuthorized && !PUBLIC_PATHS.includes(request.path)) {
      throw new StandInError(401, 'unauthorized', 'Please sign in again.');
    }
    const areaRoutes = Object.values(this.areas).flatMap((area) => area.routes);
    for (const route of [...this.overrides, ...areaRoutes]) {
      const params = matchRoute(route.pattern, request);
      if (params) return route.handle({ ...request, params });
    }
    throw new StandInError(404, 'not_found', `No stand-in for ${request.method} ${request.path}`);
  }

  private async respond(message: IncomingMessage, response: ServerResponse): Promise<void> {
    response.setHeader('Date', (this.currentTime ?? new Date()).toUTCString());
    try {
      const request = await readRequest(message);
      this.requests.push(request);
      const result = await this.dispatch(request);
      sendJson(response, result === undefined ? 204 : 200, result);
    } catch (error) {
      const { status, code, message, fields } =
        error instanceof StandInError
          ? error
          : new StandInError(500, 'stand_in_error', String(error));
      sendJson(response, status, { code, message, fields });
    }
  }
}
