import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { ENDPOINTS, listErrorCodes, type Endpoint } from '../contracts/endpoints';
import { ERROR_STATUSES, errorResponseSchema } from '../contracts/errors';
import { version } from '../package.json';
import { runProgram } from '../server/runProgram';

export const OPENAPI_PATH = path.join(__dirname, '../docs/openapi.json');

/** Uses the input form for responses too: it permits additional properties, which a later server may add. */
function convertSchema(schema: z.ZodType): z.core.JSONSchema.BaseSchema {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, { io: 'input' });
  return jsonSchema;
}

function describeContent(schema: object): object {
  return { 'application/json': { schema } };
}

function describeInput({ method, request }: Endpoint): object {
  if (!request) {
    return {};
  }
  const schema = convertSchema(request);
  if (method !== 'get') {
    return { requestBody: { required: true, content: describeContent(schema) } };
  }
  const parameters = Object.entries(schema.properties ?? {}).map(([name, property]) => ({
    name,
    in: 'query',
    required: schema.required?.includes(name) ?? false,
    schema: property,
  }));
  return { parameters };
}

function describeResponses(endpoint: Endpoint): object {
  const codes = listErrorCodes(endpoint);
  const responses: Record<number, object> = {
    200: { description: 'Success', content: describeContent(convertSchema(endpoint.response)) },
  };
  for (const status of new Set(codes.map(code => ERROR_STATUSES[code]))) {
    responses[status] = {
      description: codes.filter(code => ERROR_STATUSES[code] === status).join(', '),
      content: describeContent({ $ref: '#/components/schemas/Error' }),
    };
  }
  return responses;
}

export function generateOpenApi(): object {
  const paths: Record<string, object> = {};
  for (const [operationId, endpoint] of Object.entries<Endpoint>(ENDPOINTS)) {
    paths[endpoint.path] = {
      ...paths[endpoint.path],
      [endpoint.method]: {
        operationId,
        summary: endpoint.summary,
        security: endpoint.access === 'public' ? [] : [{ session: [] }],
        ...describeInput(endpoint),
        responses: describeResponses(endpoint),
      },
    };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Nimbo API', version, description: 'Timestamps are epoch milliseconds.' },
    paths,
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      schemas: { Error: convertSchema(errorResponseSchema) },
    },
  };
}

if (require.main === module) {
  runProgram(async () => {
    const { format, resolveConfig } = await import('prettier');
    const options = { ...(await resolveConfig(OPENAPI_PATH)), filepath: OPENAPI_PATH };
    await writeFile(OPENAPI_PATH, await format(JSON.stringify(generateOpenApi()), options));
  });
}
