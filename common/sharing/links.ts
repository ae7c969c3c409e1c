/** The `scheme` of app.json. */
export const APP_LINK_PREFIX = 'sightglass://';

/** The path of the code form. It is short because a technician reads it out. */
export const SHARE_FORM_PATH = '/s';

const SHARE_LINK_PATTERN = new RegExp(`${SHARE_FORM_PATH}/([\\da-f]{32})(\\?|$)`);

export function getSharePath(token: string): `/${string}` {
  return `${SHARE_FORM_PATH}/${encodeURIComponent(token)}`;
}

export function getShareAppLink(token: string): string {
  return APP_LINK_PREFIX + getSharePath(token).slice(1);
}

/** Returns the token of a share's link, or undefined for any other text. */
export function parseShareLink(text: string): string | undefined {
  return SHARE_LINK_PATTERN.exec(text)?.[1];
}
