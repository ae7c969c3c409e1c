import { z } from 'zod';
import {
  MAX_PHOTO_BYTES,
  PHOTO_CONTENT_TYPE,
  photoDownloadQuerySchema,
  photoUploadQuerySchema,
} from '../../../common/api/photos';
import { photoSchema } from '../../../common/records/photo';
import { getCaller } from '../auth/access';
import { idParamsSchema } from '../http/idParams';
import type { RoutesPlugin } from '../http/routesPlugin';
import { deletePhoto } from './deletePhoto';
import { readPhotoMedia } from './photoMedia';
import { createPhotoNotFoundError, findPhoto } from './photoQueries';
import { uploadPhoto } from './uploadPhoto';

/** Per member and instance. A phone uploads one photo at a time, which is slower than this. */
const MAX_UPLOADS_PER_MINUTE = 600;

const jpegSchema = z
  .custom<Buffer>((value) => Buffer.isBuffer(value), `must be sent as ${PHOTO_CONTENT_TYPE}`)
  .meta({ type: 'string', format: 'binary' });

export const photoRoutes: RoutesPlugin = (server, dependencies, done) => {
  const { database, mediaStore } = dependencies;
  server.removeAllContentTypeParsers();
  server.addContentTypeParser(PHOTO_CONTENT_TYPE, { parseAs: 'buffer' }, (_request, body, onParsed) =>
    onParsed(null, body),
  );

  server.post(
    '/photos',
    {
      config: { access: 'active_seat', rateLimit: { max: MAX_UPLOADS_PER_MINUTE } },
      bodyLimit: MAX_PHOTO_BYTES,
      schema: {
        summary: 'Store a photo of a site or a reading set, without its metadata',
        querystring: photoUploadQuerySchema,
        consumes: [PHOTO_CONTENT_TYPE],
        body: jpegSchema,
        response: { 200: photoSchema },
      },
    },
    (request) => uploadPhoto(dependencies, getCaller(request), request.query, request.body),
  );

  server.get(
    '/photos/:id',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Download a photo or its thumbnail',
        params: idParamsSchema,
        querystring: photoDownloadQuerySchema,
        response: { 200: { content: { [PHOTO_CONTENT_TYPE]: { schema: jpegSchema } } } },
      },
    },
    async (request, reply) => {
      const { id } = request.params;
      const photo = await findPhoto(database, { companyId: getCaller(request).companyId, id });
      if (!photo || photo.deleted) {
        throw createPhotoNotFoundError(id);
      }
      const image = await readPhotoMedia(mediaStore, photo.mediaKey, request.query.variant);
      return reply.type(PHOTO_CONTENT_TYPE).send(image);
    },
  );

  server.delete(
    '/photos/:id',
    {
      config: { access: 'active_seat' },
      schema: {
        summary: 'Delete a photo. Reports that were sent with it keep it.',
        params: idParamsSchema,
        response: { 200: photoSchema },
      },
    },
    (request) => deletePhoto(database, getCaller(request), request.params.id),
  );
  done();
};
