import type { CallRequest } from '../domain/calls';
import { callFunction } from '../firebase/calls';
import { accountDeletedStore } from './accountDeletedStore';
import { clearPublishDrafts } from './draftStore';
import { getSignedInUserId } from './sessionService';
import { signOut } from './signOutService';
import { clearAccountWork, clearStudentWork } from './workService';

export function addSchool(school: CallRequest<'addSchool'>) {
  return callFunction('addSchool', school);
}

export function saveTeacherProfile(profile: CallRequest<'saveTeacherProfile'>) {
  return callFunction('saveTeacherProfile', profile);
}

/** Deletes the student on the server, then the student's drafts and queued work on this device. */
export async function withdrawChild(userId: string, studentId: string): Promise<void> {
  await callFunction('withdrawChild', { studentId });
  await clearStudentWork(userId, studentId);
}

async function clearDeletedAccount(userId: string): Promise<void> {
  accountDeletedStore.set(true);
  await Promise.all([clearAccountWork(userId), clearPublishDrafts(userId), signOut()]);
}

/** Deletes the account on the server, then its drafts and queued work on this device, and signs out. */
export async function deleteAccount(userId: string): Promise<void> {
  await callFunction('deleteAccount', {});
  await clearDeletedAccount(userId);
}

/**
 * Handles a denied read of the user document of `userId`. While that user is signed in, a denial means that
 * the account was deleted, possibly on another device. After a sign-out it does not, so queued work stays.
 */
export async function handleAccountDenied(userId: string): Promise<void> {
  if (getSignedInUserId() === userId) await clearDeletedAccount(userId);
}
