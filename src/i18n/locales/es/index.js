import { WORK_TEXTS } from '@waydesk/domain';
import auth from './auth.json';
import board from './board.json';
import changes from './changes.json';
import comments from './comments.json';
import common from './common.json';
import completion from './completion.json';
import customers from './customers.json';
import dispatch from './dispatch.json';
import entries from './entries.json';
import input from './input.json';
import more from './more.json';
import plans from './plans.json';
import reminders from './reminders.json';
import reportMail from './reportMail.json';
import signOff from './signOff.json';
import sync from './sync.json';
import tickets from './tickets.json';
import visitDetail from './visitDetail.json';
import visits from './visits.json';
import workLog from './workLog.json';

export const es = {
  auth,
  board,
  changes,
  comments,
  common,
  completion,
  customers,
  dispatch,
  entries,
  input,
  more,
  plans,
  reminders,
  reportMail,
  signOff,
  sync,
  tickets,
  visitDetail,
  visits,
  work: WORK_TEXTS.es,
  workLog,
};
