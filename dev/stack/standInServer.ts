import { once } from 'node:events';

import cors from 'cors';
import express from 'express';

import { getUrls } from '../profiles';
import { createMediaRouter } from '../standIns/mediaRouter';
import type { LocalBackend } from './localBackend';

const OUTBOX_PAGE_SIZE = 50;

/** Serves the disk store's signed URLs, and what the dev panel needs. */
export async function startStandInServer(backend: LocalBackend, listenHost: string): Promise<void> {
  const { profile } = backend;
  const server = express()
    .use(cors({ origin: [getUrls(profile).web, getUrls(profile, 'localhost').web] }))
    .use('/media', createMediaRouter(backend.standIns.mediaStore))
    .get('/outbox', async (_request, response) => {
      response.json((await backend.standIns.readMessages()).slice(-OUTBOX_PAGE_SIZE));
    })
    .delete('/sign-in-limits', async (_request, response) => {
      const { firestore } = backend;
      await Promise.all(
        ['smsCodes', 'rateLimits'].map((name) => firestore.recursiveDelete(firestore.collection(name))),
      );
      response.sendStatus(204);
    })
    .listen(profile.ports.standIns, listenHost);
  await once(server, 'listening');
}
