import express from 'express';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { LOOPBACK_HOST } from '../../dev/profiles';
import { createDiskMediaStore, type DiskMediaStore } from '../../dev/standIns/diskMediaStore';
import { createMediaRouter } from '../../dev/standIns/mediaRouter';
import { createOutbox } from '../../dev/standIns/outbox';
import { findLatestCode } from '../../dev/standIns/outboxMessage';
import { describeMediaStoreContract } from './mediaStoreContract';
import { describePushSenderContract } from './pushSenderContract';
import { describeSmsSenderContract } from './smsSenderContract';

const PHONE = '13800138000';
const directory = mkdtempSync(path.join(tmpdir(), 'inksprout-contracts-'));
const outbox = createOutbox(path.join(directory, 'outbox.jsonl'));
const unwritableOutbox = createOutbox(path.join(directory, 'missing', 'outbox.jsonl'));
const httpServer = createServer();
let mediaStore: DiskMediaStore;

beforeAll(async () => {
  await once(httpServer.listen(0, LOOPBACK_HOST), 'listening');
  const { port } = httpServer.address() as AddressInfo;
  mediaStore = createDiskMediaStore({
    directory,
    baseUrl: `http://${LOOPBACK_HOST}:${port}`,
    signingSecret: 'secret',
  });
  httpServer.on('request', express().use(createMediaRouter(mediaStore)));
});

afterAll(() => {
  httpServer.close().closeAllConnections();
  rmSync(directory, { recursive: true });
});

describeMediaStoreContract('disk store', () => mediaStore);

describeSmsSenderContract('outbox', {
  sender: outbox.smsSender,
  phone: PHONE,
  readLatestText: async () => findLatestCode(await outbox.readMessages(), PHONE),
  failingSender: unwritableOutbox.smsSender,
});

describePushSenderContract('outbox', {
  sender: outbox.pushSender,
  userId: 'parent',
  readLatestNotification: async () =>
    (await outbox.readMessages()).findLast((message) => message.kind === 'push'),
  failingSender: unwritableOutbox.pushSender,
});
