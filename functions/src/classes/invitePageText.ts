const zh = {
  languageTag: 'zh-Hans',
  appName: '墨芽',
  title: '老师邀请您加入班级',
  description: '用墨芽陪孩子朗读、写字、读整本书',
  codeLabel: '班级邀请码',
  copy: '复制邀请码',
  copied: '已复制',
  copyFailed: '请长按邀请码复制',
  openApp: '打开墨芽',
  weChatTitle: '微信里不能直接打开墨芽',
  weChatInstruction: '请点右上角的“···”，选择“在浏览器打开”。也可以复制邀请码，到墨芽里粘贴。',
  stepsTitle: '三步加入',
  steps: ['打开墨芽，用家长的手机号登录', '核对学校、班级和老师', '填写孩子的姓名'],
  invalidTitle: '这个邀请链接不完整',
  invalidInstruction: '请让老师重新发一次，或者在墨芽里输入 6 位邀请码。',
};

export type InvitePageText = typeof zh;

const en: InvitePageText = {
  languageTag: 'en',
  appName: 'Inksprout',
  title: 'Your teacher invites you to join the class',
  description: 'Read aloud, write and read whole books with your child',
  codeLabel: 'Class invite code',
  copy: 'Copy',
  copied: 'Copied',
  copyFailed: 'Press and hold the code to copy it',
  openApp: 'Open the app',
  weChatTitle: 'WeChat cannot open Inksprout',
  weChatInstruction:
    'Tap “···” at the top right and choose “Open in Browser”. Or copy the code and paste it into Inksprout.',
  stepsTitle: 'Join in three steps',
  steps: [
    'Open Inksprout and sign in with a parent’s number',
    'Check the school, class and teacher',
    'Enter your child’s name',
  ],
  invalidTitle: 'This invite link is incomplete',
  invalidInstruction: 'Ask the teacher to send it again, or type the 6-character code into Inksprout.',
};

export const INVITE_PAGE_TEXT = { zh, en };
