import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/$/, ''));

/** Environment variables, for a mirror or an address that has moved. */
export const publisherUrlsSchema = z.object({
  USFS_TRAILS_URL: httpUrlSchema.default(
    'https://apps.fs.usda.gov/arcx/rest/services/EDW/EDW_TrailNFSPublish_01/MapServer/0',
  ),
  NPS_TRAILS_URL: httpUrlSchema.default(
    'https://mapservices.nps.gov/arcgis/rest/services/NationalDatasets/NPS_Public_Trails/FeatureServer/0',
  ),
  NATIONAL_MAP_URL: httpUrlSchema.default('https://prd-tnm.s3.amazonaws.com/StagedProducts'),
  PADUS_URL: httpUrlSchema.default(
    'https://www.sciencebase.gov/catalog/file/get/6759abcfd34edfeb8710a004',
  ),
});
export type PublisherUrls = z.infer<typeof publisherUrlsSchema>;
