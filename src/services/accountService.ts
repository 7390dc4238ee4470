import type { CallRequest } from '../domain/calls';
import { callFunction } from '../firebase/calls';
import { accountDeletedStore } from './accountDeletedStore';
import { clearPublishDrafts } from './draftStore';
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

/** Deletes what this device stores for an account that the server has deleted, and signs out. */
export async function clearDeletedAccount(userId: string): Promise<void> {
  accountDeletedStore.set(true);
  await Promise.all([clearAccountWork(userId), clearPublishDrafts(userId), signOut()]);
}

export async function deleteAccount(userId: string): Promise<void> {
  await callFunction('deleteAccount', {});
  await clearDeletedAccount(userId);
}
