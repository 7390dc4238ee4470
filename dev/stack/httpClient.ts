import type { CallName, CallRequest, CallResponse } from '../../src/domain/calls';
import type { Student, Task } from '../../src/domain/entities';
import { getUrls, type Profile } from '../profiles';
import type { MediaFile } from '../seed/attempts';

export interface HttpClient {
  call<Name extends CallName>(name: Name, request: CallRequest<Name>): Promise<CallResponse<Name>>;
  /** Uploads `file` as the app does, and resolves to its key. */
  upload(file: MediaFile): Promise<string>;
}

async function sendRequest(url: string, init: RequestInit): Promise<Response> {
  const response = await fetch(url, init);
  if (!response.ok)
    throw new Error(`${init.method} ${url} returned HTTP ${response.status}: ${await response.text()}`);
  return response;
}

async function postJson(url: string, body: object, headers: Record<string, string> = {}) {
  const init = {
    method: 'POST',
    headers: { ...headers, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  };
  return (await sendRequest(url, init)).json();
}

/** Signs in with `customToken` and returns a client that calls the emulated functions over HTTP. */
export async function createHttpClient(profile: Profile, customToken: string): Promise<HttpClient> {
  const urls = getUrls(profile);
  const signInUrl = `${urls.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=${profile.projectId}`;
  const { idToken } = await postJson(signInUrl, { token: customToken, returnSecureToken: true });

  const call: HttpClient['call'] = async (name, data) =>
    (await postJson(`${urls.functions}/${name}`, { data }, { Authorization: `Bearer ${idToken}` })).result;

  return {
    call,
    async upload({ bytes, contentType }) {
      const { key, target } = await call('createUpload', { contentType, byteCount: bytes.length });
      await sendRequest(target.url, { method: 'PUT', headers: target.headers, body: new Uint8Array(bytes) });
      return key;
    },
  };
}

export function buildSubmissionRequest(
  task: Task,
  student: Student,
  mediaKey: string,
): CallRequest<'scoreSubmission'> {
  return {
    requestId: crypto.randomUUID(),
    taskId: task.id,
    taskRevision: task.revision,
    studentId: student.id,
    mediaKeys: [mediaKey],
  };
}
