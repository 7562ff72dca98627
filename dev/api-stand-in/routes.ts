export interface StandInRequest<Body = unknown> {
  method: string;
  path: string;
  params: Record<string, string>;
  query: Record<string, string>;
  headers: Record<string, string | string[] | undefined>;
  /** Parsed JSON, or the raw text of any other content type. */
  body: Body;
}

/** A method and a path with `:name` parameters, such as `GET /bookings/:id`. */
export type RoutePattern = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

export type RouteHandler<Result, Body> = (
  request: StandInRequest<Body>,
) => Result | Promise<Result>;

export interface Route {
  pattern: RoutePattern;
  handle(request: StandInRequest): unknown;
}

/** Throw this from a handler to answer with the API's error body. */
export class StandInError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields?: Record<string, string>;

  constructor(status: number, code: string, message: string, fields?: Record<string, string>) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

/** The handler's result is sent as JSON; `undefined` is a 204. */
export function defineRoute<Result, Body = unknown>(
  pattern: RoutePattern,
  handler: RouteHandler<Result, Body>,
): Route {
  return { pattern, handle: (request) => handler(request as StandInRequest<Body>) };
}

/** Returns the path parameters, or null if the request does not match `pattern`. */
export function matchRoute(
  pattern: RoutePattern,
  { method, path }: Pick<StandInRequest, 'method' | 'path'>,
): Record<string, string> | null {
  const expression = new RegExp(`^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  const match = expression.exec(`${method} ${path}`);
  return match && { ...match.groups };
}
