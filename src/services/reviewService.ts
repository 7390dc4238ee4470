import type { Review } from '../domain/review';
import { callFunction } from '../firebase/calls';

export async function saveReview(submissionId: string, review: Review): Promise<void> {
  await callFunction('reviewSubmission', { submissionId, ...review });
}
