import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type ResponseConfig,
  type RouteConfig,
  type ZodContentObject,
} from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';

import type { Route, RouteContract } from './defineRoute.js';
import { errorResponseSchema } from './errors.js';

const SECURITY_REQUIREMENTS: Record<'required' | 'optional', RouteConfig['security']> = {
  required: [{ bearerToken: [] }],
  optional: [{ bearerToken: [] }, {}],
};

function describeSecurity(contract: RouteContract): RouteConfig['security'] {
  if (contract.usesBackupToken) return [{ backupToken: [] }];
  return contract.authentication ? SECURITY_REQUIREMENTS[contract.authentication] : [];
}

function describeContent(schema?: z.ZodType, contentType?: string): ZodContentObject | undefined {
  if (schema) return { 'application/json': { schema } };
  if (contentType) return { [contentType]: { schema: { type: 'string', format: 'binary' } } };
  return undefined;
}

function describeErrors(contract: RouteContract): Record<string, ResponseConfig> {
  const hasInput = contract.params ?? contract.query ?? contract.body;
  const hasBody = contract.body ?? contract.rawBodyContentType;
  const descriptions = {
    ...(hasInput && { 400: '`invalid_request`' }),
    ...(contract.authentication && { 401: '`unauthorized`' }),
    ...(hasBody && { 413: '`payload_too_large`' }),
    ...(contract.body && { 415: '`unsupported_media_type`' }),
    ...(contract.rateLimit && { 429: '`rate_limited`, with a Retry-After header' }),
    ...contract.errors,
  };
  const content = describeContent(errorResponseSchema);
  return Object.fromEntries(
    Object.entries<string>(descriptions).map(([status, description]) => [
      status,
      { description, content },
    ]),
  );
}

function describeRoute(contract: RouteContract): RouteConfig {
  const { status, description, schema, contentType } = contract.response;
  const bodyContent = describeContent(contract.body, contract.rawBodyContentType);
  return {
    method: contract.method,
    path: contract.path.replace(/:(\w+)/g, '{$1}'),
    operationId: contract.operationId,
    summary: contract.summary,
    security: describeSecurity(contract),
    request: {
      params: contract.params,
      query: contract.query,
      body: bodyContent && { required: true, content: bodyContent },
    },
    responses: {
      [status]: { description, content: describeContent(schema, contentType) },
      ...describeErrors(contract),
    },
  };
}

/** Returns the text of openapi.json. */
export function renderOpenApiDocument(routes: Route[]): string {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearerToken', { type: 'http', scheme: 'bearer' });
  registry.registerComponent('securitySchemes', 'backupToken', { type: 'http', scheme: 'bearer' });
  for (const route of routes) registry.registerPath(describeRoute(route.contract));
  const document = new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Oncemore API', version: '1.0.1' },
  });
  return `${JSON.stringify(document, null, 2)}\n`;
}
