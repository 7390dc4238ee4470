export const tabs = {
  classes: '班级',
  tasks: '任务',
  library: '资源库',
  me: '我的',
  myTasks: '我的任务',
  results: '成绩',
};
