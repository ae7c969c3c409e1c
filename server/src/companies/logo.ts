import sharp from 'sharp';

const DATA_URL_PREFIX = 'data:image/png;base64,';

/** Three times the size at which a report shows the logo. */
export const MAX_LOGO_SIZE_PX = { width: 600, height: 168 };

/** Returns the image as a PNG data URL. The palette limits it to one byte a pixel, about 100 kB. */
export async function encodeLogo(image: string | Buffer): Promise<string> {
  const png = await sharp(image, { autoOrient: true })
    .resize({ ...MAX_LOGO_SIZE_PX, fit: 'inside' })
    .png({ palette: true })
    .toBuffer();
  return DATA_URL_PREFIX + png.toString('base64');
}

export function decodeLogo(logoUrl: string): Buffer {
  return Buffer.from(logoUrl.slice(DATA_URL_PREFIX.length), 'base64');
}
