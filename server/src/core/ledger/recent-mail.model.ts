import { choice, json, key, uuid } from '../../platform/database/columns';
import { defineModel } from '../../platform/database/model';

/** When a child's guardians were last mailed on each topic, in milliseconds. */
export const RecentMails = defineModel('recent_mails', {
  childId: key(uuid),
  topic: key(choice<string>()),
  times: json<number[]>(),
});
