export const me = {
  parentTitle: '{{names}}的家长',
  profile: '教师资料',
  editProfile: '编辑资料',
  settings: '设置',
  language: '语言',
  discard: {
    title: '放弃已填写的内容？',
    message: '这些内容还没有保存。',
    confirm: '放弃',
    cancel: '继续填写',
  },
  children: {
    title: '我的孩子',
    selected: '当前',
    removed: '已被老师移出',
    empty: '还没有孩子加入班级。向老师要一个邀请码就可以开始了。',
    add: '添加孩子或班级',
    manage: '管理{{name}}（{{className}}）',
    viewResults: '查看成绩',
    withdraw: '退出班级并删除记录',
    withdrawTitle: '让{{name}}退出{{className}}？',
    withdrawMessage:
      '{{name}}在这个班的姓名、录音、照片、报告、小红花和还没发出的作业都会被删除，无法恢复。其他孩子不受影响。',
    withdrawConfirm: '退出并删除',
    withdrawn: '{{name}}已退出{{className}}',
  },
  signOut: {
    action: '退出登录',
    title: '退出登录？',
    message: '再次登录需要短信验证码。',
    unsentMessage: '还有 {{count}} 份作业没有发给老师。它们会留在这部手机上，用同一个手机号登录后才能发出。',
  },
  deleteAccount: {
    action: '注销账号',
    title: '注销账号？',
    messages: {
      teacher:
        '您的资料和所有班级都会被删除，进行中的任务立即结束，学生的作业、录音、照片、报告和小红花也会一并删除。',
      parent: '孩子会退出所有班级，姓名、录音、照片、报告、小红花和还没发出的作业都会被删除。',
    },
    timing: '账号立即停用，数据在 30 天内清除，无法恢复。',
    confirm: '永久注销',
    done: '账号已注销',
  },
  privacy: {
    title: '隐私说明',
    version: '第 {{version}} 版',
    summary: '孩子的作业只有自己的家长和本班老师能在墨芽里看到。没有广告，也不向家长公布排名。',
    sections: {
      stored: {
        title: '保存哪些信息',
        body: '家长和老师：手机号，以及用来接收通知的设备标识。\n老师：姓名、性别（选填）、任教年级、学校、班级、任务和粘贴的名单。\n孩子：姓名、班级、提交的录音和照片、阅读打卡、评分报告、小红花，以及监护人同意的时间和说明版本。照片不含位置信息。',
      },
      teacher: {
        title: '老师能看到什么',
        body: '孩子的姓名、每次提交的作业、报告和阅读打卡。\n老师也能看到练习过程：什么时候打开了任务，练习了几遍，现在是否正在练习或上传。没有提交的录音和照片只留在手机上，老师听不到也看不到。',
      },
      families: {
        title: '其他家长能看到什么',
        body: '家长只能看到自己的孩子，看不到班级名单、别人的成绩和班级统计。\n拿到邀请码的人登录后，可以看到学校、班级和老师的姓名。',
      },
      scoring: {
        title: 'AI 评分和存放位置',
        body: '评分在墨芽自己的服务里完成，录音和照片不会发给第三方 AI 服务。AI 参考分可能有误，老师可以修改。\n账号和记录存放在 Google Firebase；短信、通知和文件由运营方选定的服务商处理。',
      },
      deletion: {
        title: '撤回同意和删除',
        body: '家长可以在“我的”里让某个孩子退出班级，这个孩子在该班的记录会一并删除。\n注销账号后，账号立即停用，资料、班级、作业、录音和照片在 30 天内清除。',
      },
    },
  },
};
