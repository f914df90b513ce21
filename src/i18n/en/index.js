import auth from './auth.json';
import chat from './chat.json';
import common from './common.json';
import dispatch from './dispatch.json';
import documents from './documents.json';
import geography from './geography.json';
import issues from './issues.json';
import jobs from './jobs.json';
import map from './map.json';
import notifications from './notifications.json';
import orders from './orders.json';
import profile from './profile.json';
import proofs from './proofs.json';
import queue from './queue.json';
import reports from './reports.json';
import tracking from './tracking.json';
import users from './users.json';

export default {
  ...auth,
  ...chat,
  ...common,
  ...dispatch,
  ...documents,
  ...geography,
  ...issues,
  ...jobs,
  ...map,
  ...notifications,
  ...orders,
  ...profile,
  ...proofs,
  ...queue,
  ...reports,
  ...tracking,
  ...users,
};
