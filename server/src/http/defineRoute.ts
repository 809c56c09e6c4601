import type { Request, Response } from 'express';
import type { z } from 'zod';

import { authenticateToken, type Session } from '../accounts/authenticateToken.js';
import type { Dependencies } from '../dependencies.js';
import { getClientKey, type RateLimit } from '../rateLimit/rateLimiter.js';
import { ApiError } from './errors.js';
import { readBodyChunks, readJsonBody } from './requestBody.js';

const DEFAULT_BODY_LIMIT_BYTES = 64 * 1024;
const MAX_REPORTED_ISSUE_COUNT = 5;

type Authentication = 'required' | 'optional' | undefined;
type ObjectSchema = z.ZodObject | undefined;
type AnySchema = z.ZodType | undefined;
type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

export interface RouteContract<
  Auth extends Authentication = Authentication,
  Params extends ObjectSchema = ObjectSchema,
  Query extends ObjectSchema = ObjectSchema,
  Body extends AnySchema = AnySchema,
  Result extends AnySchema = AnySchema,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In Express syntax, such as `/books/:isbn/cover`. */
  path: string;
  operationId: string;
  summary: string;
  /** With `optional`, a request without a token has no session; an unknown token is still 401. */
  authentication?: Auth;
  /** Documents that the handler authenticates the request with a backup token, not a session. */
  usesBackupToken?: boolean;
  /** Counted for each account, or for each client address when there is no session. */
  rateLimit?: RateLimit;
  params?: Params;
  query?: Query;
  /** A JSON body. */
  body?: Body;
  /** The media type of an unparsed body, which the handler reads from `bodyChunks`. */
  rawBodyContentType?: string;
  bodyLimitBytes?: number;
  /**
   * With `schema`, the handler's return value is sent as JSON. Without it, the handler writes
   * to `response` (binary, HTML, a redirect), or writes nothing for an empty response.
   */
  response: { status: number; description: string; schema?: Result; contentType?: string };
  /** Descriptions of the handler's error responses, by status. */
  errors?: Record<number, string>;
}

interface RouteContext<Auth, Params, Query, Body> {
  dependencies: Dependencies;
  session: Auth extends 'required' ? Session : Session | null;
  params: Parsed<Params>;
  query: Parsed<Query>;
  body: Parsed<Body>;
  bodyChunks: AsyncIterable<Buffer>;
  request: Request;
  response: Response;
}

type HandlerResult<Result> = Result extends z.ZodType ? z.output<Result> : void;

export interface Route {
  contract: RouteContract;
  handleRequest(dependencies: Dependencies, request: Request, response: Response): Promise<void>;
}

async function authenticateRequest(
  dependencies: Dependencies,
  request: Request,
  authentication: Authentication,
): Promise<Session | null> {
  const header = request.get('Authorization');
  if (authentication === undefined) return null;
  if (authentication === 'optional' && header === undefined) return null;
  const token = header?.match(/^Bearer +(\S+)$/i)?.[1];
  const session = token === undefined ? null : await authenticateToken(dependencies, token);
  if (session !== null) return session;
  throw new ApiError(401, 'unauthorized', 'The bearer token is missing or invalid.', {
    'WWW-Authenticate': 'Bearer',
  });
}

function parseInput(name: string, schema: AnySchema, input: unknown): unknown {
  if (schema === undefined) return undefined;
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const problems = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => `${[name, ...issue.path].join('.')}: ${issue.message}`);
  throw new ApiError(400, 'invalid_request', problems.join('; '));
}

/** Declares a route once, for authentication, request validation and the OpenAPI document. */
export function defineRoute<
  Auth extends Authentication = undefined,
  Params extends ObjectSchema = undefined,
  Query extends ObjectSchema = undefined,
  Body extends AnySchema = undefined,
  Result extends AnySchema = undefined,
>({
  handler,
  ...contract
}: RouteContract<Auth, Params, Query, Body, Result> & {
  handler: (
    context: RouteContext<Auth, Params, Query, Body>,
  ) => NoInfer<HandlerResult<Result> | Promise<HandlerResult<Result>>>;
}): Route {
  const bodyLimitBytes = contract.bodyLimitBytes ?? DEFAULT_BODY_LIMIT_BYTES;
  return {
    contract,
    async handleRequest(dependencies, request, response) {
      const session = await authenticateRequest(dependencies, request, contract.authentication);
      if (contract.rateLimit) {
        const key = session?.userId ?? getClientKey(request);
        await dependencies.rateLimiter.consume(contract.rateLimit, key);
      }
      const json = contract.body && (await readJsonBody(request, response, bodyLimitBytes));
      const context = {
        dependencies,
        session,
        params: parseInput('params', contract.params, request.params),
        query: parseInput('query', contract.query, request.query),
        body: parseInput('body', contract.body, json),
        bodyChunks: readBodyChunks(request, bodyLimitBytes),
        request,
        response,
      } as RouteContext<Auth, Params, Query, Body>;

      response.status(contract.response.status).set('Cache-Control', 'no-store');
      const result: unknown = await Promise.resolve(handler(context));
      if (contract.response.schema) response.json(result);
      else if (!response.headersSent) response.end();
    },
  };
}
