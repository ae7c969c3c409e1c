import { z } from 'zod';
import { coordinatesSchema, type AddressResult } from '../../../common/api/geo';

/** Photon omits every property for which it has no value. */
const propertiesSchema = z
  .object({
    type: z.string(),
    name: z.string(),
    housenumber: z.string(),
    street: z.string(),
    district: z.string(),
    city: z.string(),
    county: z.string(),
    state: z.string(),
    postcode: z.string(),
    country: z.string(),
  })
  .partial();
type Properties = z.infer<typeof propertiesSchema>;

const featureSchema = z.object({
  // GeoJSON puts the longitude first.
  geometry: z.object({ coordinates: z.tuple([coordinatesSchema.shape.lng, coordinatesSchema.shape.lat]) }),
  properties: propertiesSchema,
});
export type PhotonFeature = z.infer<typeof featureSchema>;

const responseSchema = z.object({ features: z.array(featureSchema) });

/** Throws when `body` is not a Photon FeatureCollection. */
export function parsePhotonResponse(body: unknown): AddressResult[] {
  const results = responseSchema.parse(body).features.map(convertFeature);
  // A street that is mapped in several segments is returned once for each.
  return results.filter(
    ({ label }, index) => label !== '' && results.findIndex((result) => result.label === label) === index,
  );
}

function convertFeature({ geometry, properties }: PhotonFeature): AddressResult {
  const [lng, lat] = geometry.coordinates;
  return { label: formatLabel(properties), lat, lng, precision: getPrecision(properties) };
}

function formatLabel(properties: Properties): string {
  const { name, housenumber, street, city, district, county, state, postcode, country } = properties;
  const streetLine = [housenumber, street].filter(Boolean).join(' ');
  const parts = [name, streetLine, city ?? district ?? county, state, postcode, country];
  return [...new Set(parts.filter(Boolean))].join(', ');
}

function getPrecision({ housenumber, type }: Properties): AddressResult['precision'] {
  if (housenumber) {
    return 'address';
  }
  return type === 'street' ? 'street' : 'area';
}
