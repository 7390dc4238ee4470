import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import type { MediaStore } from '../../functions/src/ports/MediaStore';
import { MINUTE_MS, SECOND_MS } from '../../src/domain/durations';
import type { UploadTarget } from '../../src/domain/media';

const BYTES = new Uint8Array([0xff, 0xd8, 0xff, 0xd9]);

/** Resolves to whether the store accepted the upload. */
async function uploadBytes({ url, headers }: UploadTarget, body = BYTES): Promise<boolean> {
  return (await fetch(url, { method: 'PUT', headers, body })).ok;
}

/** Declares the tests that every server-side MediaStore must pass. They remove the objects that they store. */
export function describeMediaStoreContract(providerName: string, getStore: () => MediaStore): void {
  describe(`MediaStore contract: ${providerName}`, () => {
    let key: string;

    function createTarget(lifetimeMs = MINUTE_MS): Promise<UploadTarget> {
      return getStore().createUploadTarget(key, {
        contentType: 'image/jpeg',
        byteCount: BYTES.length,
        expiresAt: Date.now() + lifetimeMs,
      });
    }

    beforeEach(() => {
      key = randomUUID();
    });
    afterEach(() => getStore().remove(key));

    test('reads back the uploaded bytes', async () => {
      await uploadBytes(await createTarget());
      expect([...(await getStore().read(key))]).toEqual([...BYTES]);
    });

    test('reports a byte count only once the object is stored', async () => {
      const target = await createTarget();
      expect(await getStore().getByteCount(key)).toBeNull();
      await uploadBytes(target);
      expect(await getStore().getByteCount(key)).toBe(BYTES.length);
    });

    test.each([BYTES.length - 1, BYTES.length + 1])(
      `refuses %i bytes when ${BYTES.length} were declared`,
      async (byteCount) => {
        expect(await uploadBytes(await createTarget(), new Uint8Array(byteCount))).toBe(false);
        expect(await getStore().getByteCount(key)).toBeNull();
      },
    );

    test('refuses another content type', async () => {
      const target = await createTarget();
      const headers = new Headers(target.headers);
      headers.set('Content-Type', 'text/html');
      expect(await uploadBytes({ ...target, headers: Object.fromEntries(headers) })).toBe(false);
    });

    test('does not overwrite a stored object', async () => {
      const target = await createTarget();
      await uploadBytes(target);
      await uploadBytes(target, new Uint8Array(BYTES.length));
      expect([...(await getStore().read(key))]).toEqual([...BYTES]);
    });

    test('refuses an expired upload target', async () => {
      const target = await createTarget(SECOND_MS);
      await sleep(2 * SECOND_MS);
      expect(await uploadBytes(target)).toBe(false);
    });

    test('serves the object at its URL', async () => {
      await uploadBytes(await createTarget());
      const response = await fetch(await getStore().getUrl(key, Date.now() + MINUTE_MS));
      expect([...new Uint8Array(await response.arrayBuffer())]).toEqual([...BYTES]);
    });

    test('refuses an expired URL', async () => {
      await uploadBytes(await createTarget());
      const url = await getStore().getUrl(key, Date.now() + SECOND_MS);
      await sleep(2 * SECOND_MS);
      expect((await fetch(url)).ok).toBe(false);
    });

    test('stops serving a removed object', async () => {
      await uploadBytes(await createTarget());
      const url = await getStore().getUrl(key, Date.now() + MINUTE_MS);
      await getStore().remove(key);
      expect((await fetch(url)).ok).toBe(false);
    });

    test('removes a missing object without an error', async () => {
      await expect(getStore().remove(key)).resolves.toBeUndefined();
    });

    test('rejects a read of a missing object', async () => {
      await expect(getStore().read(key)).rejects.toBeDefined();
    });
  });
}
