import type { Translation } from '../translation';
import type { me as source } from '../zh/me';

export const me: Translation<typeof source> = {
  parentTitle: 'Parent of {{names}}',
  profile: 'Profile',
  editProfile: 'Edit profile',
  settings: 'Settings',
  language: 'Language',
  discard: {
    title: 'Discard what you typed?',
    message: 'It has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  children: {
    title: 'My children',
    selected: 'Current',
    removed: 'Removed by the teacher',
    empty: 'No child is in a class. Ask the teacher for an invite code to begin.',
    add: 'Add a child or class',
    manage: 'Manage {{name}} ({{className}})',
    viewResults: 'View results',
    withdraw: 'Withdraw from class',
    withdrawTitle: 'Withdraw {{name}} from {{className}}?',
    withdrawMessage:
      "This deletes {{name}}'s name, recordings, photos, reports, flowers and unsent work in this class. It cannot be undone. Your other children are not affected.",
    withdrawConfirm: 'Withdraw',
    withdrawn: '{{name}} has left {{className}}',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'You will need an SMS code to sign in again.',
    unsentMessage:
      '{{count}} pieces of work have not reached the teacher. They stay on this phone and can be sent only after you sign in with the same number.',
    unsentMessage_one:
      '{{count}} piece of work has not reached the teacher. It stays on this phone and can be sent only after you sign in with the same number.',
  },
  deleteAccount: {
    action: 'Delete account',
    title: 'Delete your account?',
    messages: {
      teacher:
        "This ends your active tasks and deletes your profile and all your classes, with the pupils' work, recordings, photos, reports and flowers.",
      parent:
        'Your children leave their classes. Their names, recordings, photos, reports, flowers and unsent work are deleted.',
    },
    timing: 'Access ends at once and the data is removed within 30 days. It cannot be undone.',
    confirm: 'Delete for good',
    done: 'Your account was deleted',
  },
  privacy: {
    title: 'Privacy notice',
    version: 'Version {{version}}',
    summary:
      "In Inksprout, a child's work is seen only by their family and their class teacher. There are no adverts, and parents see no rankings.",
    sections: {
      stored: {
        title: 'What is stored',
        body: 'Parents and teachers: the mobile number, and a device token for notifications.\nTeachers: name, gender (optional), grade, school, classes, tasks and pasted name lists.\nChildren: name, class, submitted recordings and photos, reading logs, reports and flowers, and when the guardian agreed to which version of this notice. Photos carry no location.',
      },
      teacher: {
        title: 'What the teacher sees',
        body: "The child's name, every submitted attempt, the reports and the reading logs.\nThe teacher also sees activity: when a task was opened, how many practice takes were made, and whether the child is practising or uploading now. Recordings and photos that you do not submit stay on the phone.",
      },
      families: {
        title: 'What other families see',
        body: "A parent sees only their own children: never the roster, another child's score or the class statistics.\nAnyone who signs in with the invite code sees the school, the class and the teacher's name.",
      },
      scoring: {
        title: 'AI scoring and storage',
        body: "Scoring runs in Inksprout's own service. No recording or photo goes to a third-party AI service. An AI score can be wrong, and the teacher can change it.\nAccounts and records are kept in Google Firebase. Text messages, notifications and files go through providers that the operator chooses.",
      },
      deletion: {
        title: 'Withdrawing and deleting',
        body: "In Me, a parent can withdraw one child from a class, which deletes that child's records there.\nDeleting an account ends access at once. The profile, classes, work, recordings and photos are removed within 30 days.",
      },
    },
  },
};
