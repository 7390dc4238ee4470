import { auth } from './auth';
import { classes } from './classes';
import { common } from './common';
import { errors } from './errors';
import { handwriting } from './handwriting';
import { join } from './join';
import { library } from './library';
import { live } from './live';
import { me } from './me';
import { publish } from './publish';
import { reports } from './reports';
import { statistics } from './statistics';
import { tabs } from './tabs';
import { tasks } from './tasks';
import { time } from './time';
import { work } from './work';

export const en = {
  auth,
  classes,
  common,
  errors,
  handwriting,
  join,
  library,
  live,
  me,
  publish,
  reports,
  statistics,
  tabs,
  tasks,
  time,
  work,
};
