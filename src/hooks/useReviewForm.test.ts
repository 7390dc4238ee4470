import { act, renderHook } from '@testing-library/react-native';

import { buildReport, buildSubmission } from '../../test/builders';
import type { Report, VerdictCorrection } from '../domain/entities';
import { AppError } from '../domain/errors';
import { reviewFormSchema } from '../domain/review';
import { saveReview } from '../services/reviewService';
import { EDIT_OPTIONS, useReviewForm } from './useReviewForm';

jest.mock('../services/reviewService', () => ({ saveReview: jest.fn() }));

const FIRST_CORRECTION: VerdictCorrection = { index: 0, verdict: 'wrong' };
const SECOND_CORRECTION: VerdictCorrection = { index: 3, verdict: 'missing' };

function renderForm(initialFields: Partial<Report> = {}) {
  const submission = buildSubmission('a');
  const { result, rerender } = renderHook(
    (report: Report) => {
      const review = useReviewForm({ submission, report });
      review.form.register('teacherScore');
      review.form.register('teacherComment');
      return { ...review, isDirty: review.form.formState.isDirty };
    },
    { initialProps: buildReport('a', initialFields) },
  );
  const { form } = result.current;

  return {
    result,
    getValues: form.getValues,
    typeComment: (text: string) => act(async () => form.setValue('teacherComment', text, EDIT_OPTIONS)),
    setCorrections: (corrections: VerdictCorrection[]) =>
      act(async () => form.setValue('corrections', corrections, EDIT_OPTIONS)),
    deliverSnapshot: (fields: Partial<Report>) => act(async () => rerender(buildReport('a', fields))),
    /** Returns a function that delivers the server's response. */
    startSave() {
      let resolveRequest = () => {};
      jest.mocked(saveReview).mockReturnValueOnce(new Promise((resolve) => (resolveRequest = resolve)));
      act(() => void result.current.saveAction.run(reviewFormSchema.parse(form.getValues())));
      return () => act(async () => resolveRequest());
    },
  };
}

it('keeps a typed comment when the report changes on the server', async () => {
  const editor = renderForm();
  await editor.typeComment('有进步');
  await editor.deliverSnapshot({ teacherScore: 90 });
  expect(editor.getValues()).toMatchObject({ teacherScore: '90', teacherComment: '有进步' });
});

it('stays dirty when the report changes on the server', async () => {
  const editor = renderForm();
  await editor.typeComment('有进步');
  await editor.deliverSnapshot({ teacherScore: 90 });
  expect(editor.result.current.isDirty).toBe(true);
});

it('does not restore a removed correction when the report changes on the server', async () => {
  const corrections = [FIRST_CORRECTION, SECOND_CORRECTION];
  const editor = renderForm({ corrections });
  await editor.setCorrections([SECOND_CORRECTION]);
  await editor.deliverSnapshot({ corrections, teacherScore: 90 });
  expect(editor.result.current.draftReport?.corrections).toEqual([SECOND_CORRECTION]);
});

it('keeps the saved corrections when the snapshot precedes the response', async () => {
  const editor = renderForm({ corrections: [FIRST_CORRECTION, SECOND_CORRECTION] });
  await editor.setCorrections([SECOND_CORRECTION]);
  const deliverResponse = editor.startSave();
  await editor.deliverSnapshot({ corrections: [SECOND_CORRECTION] });
  await deliverResponse();
  expect(editor.result.current.draftReport?.corrections).toEqual([SECOND_CORRECTION]);
});

describe.each(['response', 'snapshot'])('when the %s of a save arrives first', (firstEvent) => {
  async function completeSave(editor: ReturnType<typeof renderForm>, deliverResponse: () => Promise<void>) {
    if (firstEvent === 'response') await deliverResponse();
    await editor.deliverSnapshot({ teacherComment: '有进步' });
    if (firstEvent === 'snapshot') await deliverResponse();
  }

  it('is clean although the server trimmed the comment', async () => {
    const editor = renderForm();
    await editor.typeComment('有进步 ');
    await completeSave(editor, editor.startSave());
    expect(editor.result.current.isDirty).toBe(false);
  });

  it('keeps text typed during the request as unsaved input', async () => {
    const editor = renderForm();
    await editor.typeComment('有进步');
    const deliverResponse = editor.startSave();
    await editor.typeComment('有进步，真棒');
    await completeSave(editor, deliverResponse);
    expect(editor.getValues().teacherComment).toBe('有进步，真棒');
    expect(editor.result.current.isDirty).toBe(true);
  });
});

it('stays dirty after a failed save', async () => {
  const editor = renderForm();
  await editor.typeComment('有进步');
  jest.mocked(saveReview).mockRejectedValueOnce(new AppError('offline'));
  await act(() => editor.result.current.saveAction.run(reviewFormSchema.parse(editor.getValues())));
  expect(editor.result.current.isDirty).toBe(true);
});
