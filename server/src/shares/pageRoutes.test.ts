import { viewerText } from '../../../common/sharing/viewerText';
import { buildShareFrame } from '../../../tests/support/buildShareFrame';
import { setUpTestServer } from '../../../tests/support/server/setUpTestServer';
import { startTestShare } from '../../../tests/support/server/shareRequests';
import { createCompany } from '../companies/companies';

const server = setUpTestServer();
let share;

beforeAll(async () => {
  share = await startTestShare(server, (await server.addMember()).token, buildShareFrame({ valueSI: 850 }));
});

describe('the code form', () => {
  const submitCode = (code) => server.request('GET /s', { query: { code } });

  it('opens the share of a code in lower case with a space', async () => {
    const response = await submitCode(`${share.code.slice(0, 3)} ${share.code.slice(3)}`.toLowerCase());

    expect([response.statusCode, response.headers.location]).toEqual([303, share.path]);
  });

  it('keeps an unknown code and says that no share has it', async () => {
    const { body } = await submitCode('xxx xxx');

    expect(body).toContain('value="xxx xxx"');
    expect(body).toContain(viewerText.codeErrors.not_found);
  });

  it('explains a malformed code and shows it as text', async () => {
    const { body } = await submitCode('"><script>');

    expect(body).toContain(viewerText.codeErrors.invalid_request);
    expect(body).toContain('value="&quot;&gt;&lt;script&gt;"');
  });
});

describe('the share page', () => {
  it.each([
    ['en-US,en;q=0.9', '', '<b>123.3</b> <small>psig'],
    ['en-GB', '', '<b>850</b> <small>kPa'],
    ['zh-Hans-CN', '', '<b>850</b> <small>kPa'],
    ['*', '', '<b>123.3</b> <small>psig'],
    ['de', '?units=bar', '<b>8,5</b> <small>bar'],
  ])('formats for the language %s and the query "%s"', async (language, query, expectedMarkup) => {
    const { body } = await server.request(`GET ${share.path}${query}`, {
      headers: { 'accept-language': language },
    });

    expect(body).toContain(expectedMarkup);
  });

  it("shows markup in the company's name as text", async () => {
    const { token } = await server.addMember({
      companyId: await createCompany(server.database, '<script>Cool'),
    });
    const { path } = await startTestShare(server, token);

    const { body } = await server.request(`GET ${path}`);

    expect(body).toContain('&lt;script&gt;Cool');
    expect(body).not.toContain('<script>');
  });

  it('keeps its URL from indexes, caches and other sites', async () => {
    const { headers } = await server.request(`GET ${share.path}`);

    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
      'x-robots-tag': 'noindex, nofollow',
    });
  });

  it('says that the share has ended for a truncated link', async () => {
    const { statusCode, body } = await server.request(`GET ${share.path.slice(0, -1)}`);

    expect(statusCode).toBe(404);
    expect(body).toContain(viewerText.ended.title);
  });
});
