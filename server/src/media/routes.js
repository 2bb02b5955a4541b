import { Router } from 'express';
import { createValidationError } from '@waydesk/domain';
import { getImage, storeImage } from './rules.js';

export function createMediaRoutes(context) {
  const router = Router();

  router.post('/', async (request, response) => {
    const { deskId, id } = request.body;
    const file = request.files?.find((part) => part.fieldname === 'file');
    if (!file) throw createValidationError('file', 'must be a file part');

    const disconnection = new AbortController();
    response.on('close', () => disconnection.abort());

    const upload = { deskId, id, file: file.buffer, signal: disconnection.signal };
    const key = await storeImage(context, response.locals.session, upload);
    response.status(201).json({ key });
  });

  router.get('/:key', async (request, response) => {
    const isThumbnail = request.query.size === 'thumbnail';
    const image = await getImage(context, response.locals.session, { key: request.params.key, isThumbnail });
    response.type(image.contentType).send(image.content);
  });

  return router;
}
