import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { companySchema } from '../../../common/records/company';
import { createTemporaryDirectory } from '../../../tests/support/cleanup';
import { createProtocolClient } from '../../../tests/support/server/createProtocolClient';
import { buildImage } from '../../../tests/support/server/photoRequests';
import { runAdminCommand } from '../../../tests/support/server/runAdminCommand';
import { setUpTestServer } from '../../../tests/support/server/setUpTestServer';
import { decodeLogo, MAX_LOGO_SIZE_PX } from '../companies/logo';

const server = setUpTestServer();
let companyId: string, token: string;

beforeEach(async () => {
  const credentials = await server.addMember();
  companyId = credentials.member.companyId;
  token = credentials.token;
});

const runAdmin = (...commandArguments: string[]) => runAdminCommand(server.database, commandArguments);

async function setLogo(content: Buffer | string) {
  const filePath = path.join(createTemporaryDirectory(), 'logo');
  await writeFile(filePath, content);
  await runAdmin('set-logo', companyId, filePath);
}

async function pullLogoUrl() {
  const [company] = await createProtocolClient(server, token).pull('company');
  return companySchema.parse(company).logoUrl;
}

it.each([
  ['a large JPEG', () => buildImage({ width: 4000, height: 400 }).toBuffer()],
  ['a CMYK JPEG', () => buildImage({ width: 400, height: 40 }).toColourspace('cmyk').toBuffer()],
  ['a WebP', () => buildImage({ width: 400, height: 40 }).webp().toBuffer()],
  [
    'a small SVG',
    () => '<svg xmlns="http://www.w3.org/2000/svg" width="40" height="4"><circle r="4"/></svg>',
  ],
])('syncs %s as a PNG of the logo size', async (_name, createContent) => {
  await setLogo(await createContent());

  const metadata = await sharp(decodeLogo((await pullLogoUrl())!)).metadata();

  expect(metadata).toMatchObject({ format: 'png', width: MAX_LOGO_SIZE_PX.width });
});

it('refuses a file that is not an image', async () => {
  await expect(setLogo('Polar Air')).rejects.toThrow(/Cannot read .*logo as an image/);
});

it('removes the logo', async () => {
  await setLogo(await buildImage().toBuffer());

  await runAdmin('remove-logo', companyId);

  expect(await pullLogoUrl()).toBeNull();
});
