import type { CallRequest } from '../../src/domain/calls';
import { AppError, type ErrorCode } from '../../src/domain/errors';

type StoredSubmission = CallRequest<'scoreSubmission'> & { attempt: number; contents: string[] };

/** The server as the upload queue sees it. It deduplicates submissions by request id only. */
export class QueueServer {
  /** File contents by media key. */
  readonly uploads = new Map<string, string>();
  readonly submissions: StoredSubmission[] = [];
  readonly logsByDate = new Map<string, CallRequest<'saveReadingLog'>>();
  uploadCount = 0;
  /** While set, new submissions and logs are refused with this code. */
  refusalCode: ErrorCode | null = null;

  storeUpload(content: string): string {
    const key = `key-${++this.uploadCount}`;
    this.uploads.set(key, content);
    return key;
  }

  scoreSubmission(request: CallRequest<'scoreSubmission'>): { attempt: number } {
    const knownSubmission = this.submissions.find(({ requestId }) => requestId === request.requestId);
    if (knownSubmission) return knownSubmission;
    if (this.refusalCode) throw new AppError(this.refusalCode);
    const contents = request.mediaKeys.flatMap((key) => this.uploads.get(key) ?? []);
    if (contents.length < request.mediaKeys.length) throw new AppError('media-missing');
    const earlierAttempts = this.submissions.filter(
      ({ taskId, studentId }) => taskId === request.taskId && studentId === request.studentId,
    );
    const submission = { ...request, attempt: earlierAttempts.length + 1, contents };
    this.submissions.push(submission);
    return submission;
  }

  saveReadingLog(request: CallRequest<'saveReadingLog'>): null {
    if (this.refusalCode) throw new AppError(this.refusalCode);
    this.logsByDate.set(request.date, request);
    return null;
  }
}
