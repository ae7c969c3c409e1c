import committedDocument from '../../docs/openapi.json';
import { generateOpenApiDocument } from '../../scripts/openApi/generateOpenApiDocument';

it('matches docs/openapi.json, which `npm run openapi` updates', async () => {
  expect(await generateOpenApiDocument()).toEqual(committedDocument);
});
