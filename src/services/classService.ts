import type { ClassDraft } from '../domain/classes';
import { CONSENT_VERSION } from '../domain/entities';
import { createRequestId } from '../device/ids';
import { callFunction } from '../firebase/calls';
import { clearStoredInvite } from './linkService';
import { registerForPush } from './pushService';
import { selectChild } from './selectedChild';

/** Safe to retry: the server returns the existing class for the same grade, number and school year. */
export function createClass(draft: ClassDraft) {
  return callFunction('createClass', { requestId: createRequestId(), ...draft });
}

export function deleteClass(classId: string) {
  return callFunction('deleteClass', { classId });
}

export function resetInviteCode(classId: string) {
  return callFunction('resetInviteCode', { requestId: createRequestId(), classId });
}

export function setInviteActive(classId: string, inviteActive: boolean) {
  return callFunction('updateClass', { classId, inviteActive });
}

export function saveNameList(classId: string, expectedNames: string[]) {
  return callFunction('updateClass', { classId, expectedNames });
}

export function previewInvite(code: string) {
  return callFunction('previewInvite', { code });
}

/**
 * Joins the class, selects the child and asks for the notification permission.
 * Call it only after the guardian has consented, because the server records the consent.
 */
export async function joinClass(code: string, childName: string) {
  const response = await callFunction('joinClass', { code, childName, consentVersion: CONSENT_VERSION });
  clearStoredInvite();
  selectChild(response.studentId);
  void registerForPush();
  return response;
}

export function renameStudent(studentId: string, name: string) {
  return callFunction('renameStudent', { studentId, name });
}

export function setStudentRemoved(studentId: string, removed: boolean) {
  return callFunction('setStudentRemoved', { studentId, removed });
}
