import { shareSchema } from '../../../common/api/shares';
import { buildShareFrame } from '../buildShareFrame';
import type { TestServer } from './startTestServer';

/** `path` is the path of the share's page. */
export async function startTestShare(server: TestServer, token: string, frame: object = buildShareFrame()) {
  const response = await server.request('POST /shares', { token, body: { frame } });
  const share = shareSchema.parse(response.json());
  return { ...share, path: new URL(share.link).pathname };
}
