import { Router } from 'express';
import { getMediaFile, getThumbnail } from '../services/media/media.js';
import { addJobPhoto } from '../services/media/photos.js';
import { getUploadPath } from './multipart.js';

// Access to a file can end, so no HTTP cache may keep it. The app manages its own copies.
const MEDIA_HEADERS = { 'Cache-Control': 'private, no-store' };

export function createMediaRouter(dependencies) {
  const router = Router();

  router.post('/media', async (request, response) => {
    const photo = await addJobPhoto(dependencies, request.user, request.body, getUploadPath(request));
    response.status(201).json(photo);
  });

  router.get('/media/:key', async (request, response) => {
    const { mime, filePath } = await getMediaFile(dependencies, request.user, request.params.key);
    // MEDIA_DIRECTORY may be under a directory whose name starts with a dot.
    response.type(mime).set(MEDIA_HEADERS).sendFile(filePath, { dotfiles: 'allow' });
  });

  router.get('/media/:key/thumbnail', async (request, response) => {
    const thumbnail = await getThumbnail(dependencies, request.user, request.params.key);
    response.type('image/jpeg').set(MEDIA_HEADERS).send(thumbnail);
  });

  return router;
}
