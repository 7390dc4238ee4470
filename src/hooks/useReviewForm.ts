import { useMemo } from 'react';
import { useController, useForm, type UseFormReturn } from 'react-hook-form';

import { reviewFormSchema, toReviewFormValues, type Review, type ReviewFormValues } from '../domain/review';
import type { Attempt } from '../domain/statistics/studentWork';
import { saveReview } from '../services/reviewService';
import { createFormResolver } from './formResolver';
import { useAction } from './useAction';

export type ReviewForm = UseFormReturn<ReviewFormValues, unknown, Review>;

/** Makes `setValue` count as an edit by the teacher. */
export const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

const resolver = createFormResolver(reviewFormSchema);

/** Holds the teacher's review of one attempt. A change on the server updates only the fields she has not edited. */
export function useReviewForm({ submission, report }: Attempt) {
  const savedValues = useMemo(() => toReviewFormValues(report), [report]);
  const form = useForm({ resolver, values: savedValues, resetOptions: { keepDirtyValues: true } });
  // Registered as one field. Otherwise `keepDirtyValues` merges the array by index and duplicates entries.
  const corrections = useController({ control: form.control, name: 'corrections' }).field.value;
  const draftReport = useMemo(() => report && { ...report, corrections }, [report, corrections]);

  const saveAction = useAction(async (review: Review) => {
    const submittedValues = form.getValues();
    await saveReview(submission.id, review);
    // `keepValues` preserves anything typed while the request was pending.
    form.reset(submittedValues, { keepValues: true, keepDirtyValues: false });
    // Parsing normalizes whitespace and key order, which a snapshot can change.
    const currentReview = reviewFormSchema.safeParse(form.getValues()).data;
    return { hasNewerEdits: JSON.stringify(currentReview) !== JSON.stringify(review) };
  });

  return { form, draftReport, saveAction };
}
