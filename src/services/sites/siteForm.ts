import { z } from 'zod';
import { coordinatesSchema } from '../../../common/api/geo';
import type { RecordContent } from '../../../common/records/recordFields';
import { siteSchema, type Site } from '../../../common/records/site';
import { isSameLocation } from '../geo/addressText';
import { getCoordinates } from '../geo/directions';

export const siteFormSchema = siteSchema.pick({ name: true, address: true }).extend({
  /** `address` is the text that was located. It is empty for the phone's position, which fits any text. */
  pin: coordinatesSchema.extend({ address: z.string() }).nullable(),
});
export type SiteValues = z.infer<typeof siteFormSchema>;

export function createSiteValues(site: Site | undefined): SiteValues {
  const { name = '', address = '' } = site ?? {};
  const coordinates = site ? getCoordinates(site) : null;
  return { name, address, pin: coordinates && { ...coordinates, address } };
}

/** Returns null once the address describes another location, so that a site never keeps its old pin. */
export function getValidPin({ address, pin }: Omit<SiteValues, 'name'>): SiteValues['pin'] {
  return pin && isSameLocation(pin.address, address) ? pin : null;
}

export function createSiteContent(values: SiteValues): RecordContent<Site> {
  const pin = getValidPin(values);
  return { name: values.name, address: values.address, lat: pin?.lat ?? null, lng: pin?.lng ?? null };
}
