import { requestSchemas, type CallName, type CallResponse, type ParsedRequest } from '../../src/domain/calls';
import { getIssueError } from '../../src/domain/calls/fields';
import type { Role } from '../../src/domain/entities';
import { AppError } from '../../src/domain/errors';
import { addSchool, saveTeacherProfile } from './accounts/teacherProfile';
import { requestCode, verifyCode } from './auth/smsCodes';
import { createClass, updateClass } from './classes/classes';
import { resetInviteCode } from './classes/inviteCodes';
import { joinClass, previewInvite } from './classes/joining';
import { renameStudent, setStudentRemoved } from './classes/students';
import type { CallHandler, PublicCallHandler, ServerContext } from './context';
import { getDocument } from './database/queries';
import { deleteAccount } from './deletion/accountDeletion';
import { deleteClass } from './deletion/classDeletion';
import { withdrawChild } from './deletion/studentDeletion';
import { assertAccountExists } from './guards';
import { createUpload, discardUpload, getMediaUrl } from './media/uploads';
import { reviewSubmission } from './submissions/reviewSubmission';
import { saveReadingLog } from './submissions/saveReadingLog';
import { scoreSubmission } from './submissions/scoreSubmission';
import { toggleFlower } from './submissions/toggleFlower';
import { annotateText, getStrokeOutlines } from './tasks/characterData';
import { correctTask, withdrawTask } from './tasks/corrections';
import { publishTasks } from './tasks/publishTasks';
import { remindStudents } from './tasks/remindStudents';
import { endTask, extendDeadline } from './tasks/schedule';

/** For a handler that checks the caller's account inside its own transaction. */
function requireSignIn<Name extends CallName>(handler: CallHandler<Name>): PublicCallHandler<Name> {
  return async (context, callerId, request) => {
    if (callerId === null) throw new AppError('unauthenticated');
    return handler(context, callerId, request);
  };
}

function requireRole<Name extends CallName>(
  roles: Role[],
  handler: CallHandler<Name>,
): PublicCallHandler<Name> {
  return requireSignIn<Name>(async (context, callerId, request) => {
    const user = await getDocument(context.collections.users.doc(callerId));
    assertAccountExists(user);
    if (user.role === null || !roles.includes(user.role)) throw new AppError('forbidden');
    return handler(context, callerId, request);
  });
}

/** Who may make each call. Each handler then checks that the caller owns the documents involved. */
const HANDLERS: { [Name in CallName]: PublicCallHandler<Name> } = {
  requestCode,
  verifyCode,
  addSchool: requireSignIn(addSchool),
  saveTeacherProfile: requireSignIn(saveTeacherProfile),
  deleteAccount: requireSignIn(deleteAccount),
  withdrawChild: requireRole(['parent'], withdrawChild),

  createClass: requireRole(['teacher'], createClass),
  updateClass: requireRole(['teacher'], updateClass),
  resetInviteCode: requireRole(['teacher'], resetInviteCode),
  deleteClass: requireRole(['teacher'], deleteClass),
  previewInvite: requireSignIn(previewInvite),
  joinClass: requireSignIn(joinClass),
  renameStudent: requireRole(['teacher'], renameStudent),
  setStudentRemoved: requireRole(['teacher'], setStudentRemoved),

  annotateText: requireRole(['teacher'], annotateText),
  getStrokeOutlines: requireRole(['teacher', 'parent'], getStrokeOutlines),
  publishTasks: requireRole(['teacher'], publishTasks),
  correctTask: requireRole(['teacher'], correctTask),
  withdrawTask: requireRole(['teacher'], withdrawTask),
  endTask: requireRole(['teacher'], endTask),
  extendDeadline: requireRole(['teacher'], extendDeadline),
  remindStudents: requireRole(['teacher'], remindStudents),

  createUpload: requireRole(['parent'], createUpload),
  getMediaUrl: requireRole(['teacher', 'parent'], getMediaUrl),
  discardUpload: requireRole(['parent'], discardUpload),
  scoreSubmission: requireSignIn(scoreSubmission),
  saveReadingLog: requireRole(['parent'], saveReadingLog),
  reviewSubmission: requireRole(['teacher'], reviewSubmission),
  toggleFlower: requireRole(['teacher'], toggleFlower),
};

export const CALL_NAMES = Object.keys(HANDLERS) as CallName[];

/** Validates `rawRequest`, checks the caller and runs the handler. A refusal is thrown as an AppError. */
export async function invokeCall<Name extends CallName>(
  context: ServerContext,
  name: Name,
  callerId: string | null,
  rawRequest: unknown,
): Promise<CallResponse<Name>> {
  const result = requestSchemas[name].safeParse(rawRequest);
  if (!result.success) throw getIssueError(result.error.issues[0]);
  return HANDLERS[name](context, callerId, result.data as ParsedRequest<Name>);
}
