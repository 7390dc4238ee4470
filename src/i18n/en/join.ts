import type { Translation } from '../translation';
import type { join as source } from '../zh/join';

export const join: Translation<typeof source> = {
  title: 'Join class',
  codeTitle: 'Enter the code from your teacher',
  code: 'Invite code',
  codePlaceholder: '6 characters',
  codeHint: 'You can also paste the whole message from the parent group.',
  paste: 'Paste',
  pasteFailed: 'Nothing could be pasted. Press and hold the field to paste.',
  findClass: 'Find class',
  teacher: 'Teacher: {{name}}',
  otherCode: 'Wrong class? Use another code',
  childName: "Child's name",
  childNameHint: 'Use the real name, so the teacher recognises it.',
  consent:
    "I am the child's guardian and agree that Inksprout stores their name, recordings, photos and practice activity for this teacher to see.",
  consentRequired: 'Tick the guardian consent first.',
  readNotice: 'Read the privacy notice',
  submit: 'Join class',
  joined: '{{name}} joined {{className}}',
  alreadyJoined: 'Already in this class: {{names}}',
  alreadyJoinedHint: 'There is no need to join again. To add another child, enter the name below.',
  openTasks: 'Go to My tasks',
  teacherAccount: {
    title: "Joining needs a parent's number",
    message:
      "You are signed in as a teacher. To join for your own child, sign in with another parent's number.",
    switchAccount: 'Use another number',
  },
};
