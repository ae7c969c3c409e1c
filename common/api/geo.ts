import { z } from 'zod';
import { siteSchema } from '../records/site';
import { createTextSchema } from '../text';

export const coordinatesSchema = z.object({
  lat: siteSchema.shape.lat.unwrap(),
  lng: siteSchema.shape.lng.unwrap(),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** Two characters can be a complete query: 東京. */
export const addressQuerySchema = createTextSchema(200).min(2);

/** The query string of GET /geo/search. */
export const geoSearchRequestSchema = z
  .object({
    q: addressQuerySchema,
    lat: z.coerce.number().pipe(coordinatesSchema.shape.lat).optional().describe('Prefer results near here'),
    lng: z.coerce.number().pipe(coordinatesSchema.shape.lng).optional(),
  })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    path: ['lat'],
    error: 'lat and lng must be given together',
  });
export type GeoSearchRequest = z.infer<typeof geoSearchRequestSchema>;

const addressResultSchema = coordinatesSchema.extend({
  label: z.string(),
  precision: z.enum(['address', 'street', 'area']).describe('What the coordinates point to'),
});
export type AddressResult = z.infer<typeof addressResultSchema>;

export const geoSearchResponseSchema = z.object({
  results: z.array(addressResultSchema),
  attribution: z.string().describe('Must be shown with the results'),
});
export type GeoSearchResponse = z.infer<typeof geoSearchResponseSchema>;
