import { promisify } from 'node:util';
import express, { type Express, type Request, type Response } from 'express';
import type { z } from 'zod';
import { ENDPOINTS, type Endpoint, type EndpointName } from '../../contracts/endpoints';
import { authenticateRequest, type Session } from '../auth/sessions';
import type { Dependencies } from '../dependencies';
import { ApiError } from './errors';

const DEFAULT_MAX_BODY_BYTES = 96 * 1024;
const MAX_REPORTED_ISSUE_COUNT = 3;

interface HandlerContext<Definition extends Endpoint> {
  input: Definition extends { request: z.ZodType } ? z.output<Definition['request']> : undefined;
  session: Definition['access'] extends 'public' ? undefined : Session;
  request: Request;
  response: Response;
}

/** One function for each named endpoint, from its validated input to its response body. */
export type Handlers<Names extends EndpointName = EndpointName> = {
  [Name in Names]: (
    context: HandlerContext<(typeof ENDPOINTS)[Name]>,
  ) => z.output<(typeof ENDPOINTS)[Name]['response']> | Promise<z.output<(typeof ENDPOINTS)[Name]['response']>>;
};

export function parseInput<Input>(schema: z.ZodType<Input>, input: unknown): Input {
  const result = schema.safeParse(input);
  if (!result.success) {
    const problems = result.error.issues
      .slice(0, MAX_REPORTED_ISSUE_COUNT)
      .map(issue => `${issue.path.join('.') || 'body'}: ${issue.message}`);
    throw new ApiError('invalid_request', problems.join('; '));
  }
  return result.data;
}

/** Registers every endpoint. Access is checked first, so that the body of an unauthorized request is never parsed. */
export function registerRoutes(app: Express, handlers: Handlers, dependencies: Dependencies): void {
  for (const [name, endpoint] of Object.entries<Endpoint>(ENDPOINTS)) {
    const { method, path, access, request: schema, maxBodyBytes = DEFAULT_MAX_BODY_BYTES } = endpoint;
    const handleRequest = handlers[name as EndpointName] as (context: object) => unknown;
    const readBody = promisify(express.json({ limit: maxBodyBytes }));

    app[method](path, async (request, response) => {
      const session =
        access === 'public'
          ? undefined
          : await authenticateRequest(request.headers.authorization, access, dependencies);
      if (schema && method !== 'get') {
        await readBody(request, response);
      }
      const input = schema && parseInput(schema, method === 'get' ? request.query : request.body);
      response.json(await handleRequest({ input, session, request, response }));
    });
  }
}
