import { readFileSync } from 'node:fs';
import { generateOpenApi, OPENAPI_PATH } from '../../scripts/generateOpenApi';

test('docs/openapi.json matches the contracts (npm run generate:openapi)', () => {
  expect(JSON.parse(readFileSync(OPENAPI_PATH, 'utf8'))).toEqual(generateOpenApi());
});
