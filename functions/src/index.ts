import { defineSecret, defineString } from 'firebase-functions/params';
import { join } from 'node:path';

import { APP_LINK_BASE } from '../../src/domain/links';
import { createFunctions } from './createFunctions';
import { createModelScorer } from './scoring/createModelScorer';

const smsCodeSecret = defineSecret('SMS_CODE_SECRET');
const region = defineString('FUNCTIONS_REGION', { default: 'asia-east2' });

// An operator adds `smsSender`, `pushSender` and `mediaStore` to the ports, and their keys to `secrets`.
const functions = createFunctions(
  { scorer: createModelScorer({ workerPath: join(__dirname, 'worker.js') }) },
  {
    region,
    getSmsCodeSecret: () => smsCodeSecret.value(),
    secrets: [smsCodeSecret],
    appLinkBase: APP_LINK_BASE,
  },
);

export const {
  requestCode,
  verifyCode,
  addSchool,
  saveTeacherProfile,
  deleteAccount,
  withdrawChild,
  createClass,
  updateClass,
  resetInviteCode,
  deleteClass,
  previewInvite,
  joinClass,
  renameStudent,
  setStudentRemoved,
  annotateText,
  getStrokeOutlines,
  publishTasks,
  correctTask,
  withdrawTask,
  endTask,
  extendDeadline,
  remindStudents,
  createUpload,
  getMediaUrl,
  discardUpload,
  scoreSubmission,
  saveReadingLog,
  reviewSubmission,
  toggleFlower,
  invitePage,
  runScoringJob,
  minuteTick,
} = functions;
