import express, { type Router } from 'express';

import { LIMITS } from '../../src/domain/limits';
import type { MediaContentType } from '../../src/domain/media';
import type { DiskMediaStore } from './diskMediaStore';

const CONTENT_TYPES_BY_FIRST_BYTE: Record<number, MediaContentType> = {
  0x00: 'audio/mp4',
  0x1a: 'audio/webm',
  0x52: 'audio/wav',
  0xff: 'image/jpeg',
};

/** Serves the signed URLs of `store`. */
export function createMediaRouter(store: DiskMediaStore): Router {
  const router = express.Router();

  router.put(
    '/:token',
    express.raw({ type: '*/*', limit: LIMITS.maxAudioBytes }),
    async (request, response) => {
      const grant = store.verifyToken(request.params.token);
      const body: Buffer | undefined = request.body;
      if (grant?.method !== 'PUT') return response.sendStatus(403);
      if (body?.length !== grant.byteCount || !request.is(grant.contentType)) return response.sendStatus(400);
      if ((await store.getByteCount(grant.key)) !== null) return response.sendStatus(409);
      await store.write(grant.key, body);
      return response.sendStatus(204);
    },
  );

  router.get('/:token', async (request, response) => {
    const grant = store.verifyToken(request.params.token);
    if (grant?.method !== 'GET') return response.sendStatus(403);
    if ((await store.getByteCount(grant.key)) === null) return response.sendStatus(404);
    const [firstByte = 0] = await store.read(grant.key);
    return response
      .type(CONTENT_TYPES_BY_FIRST_BYTE[firstByte] ?? 'application/octet-stream')
      .sendFile(store.getFilePath(grant.key), { dotfiles: 'allow' });
  });

  return router;
}
