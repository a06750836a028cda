import { OWN_ANSWER_HEADER } from '@dental/domain/rules/ownAnswers';
import { holder } from './family';

/** A response for axios, as our own server gives it. */
export const ownAnswer = (config, data, status = 200) => ({
  status,
  statusText: '',
  headers: { [OWN_ANSWER_HEADER]: '1' },
  config,
  data,
});

const NOTHING = { membership: undefined, notifications: { items: [], nextCursor: null, unreadCount: 0 } };

/** The answer to `POST /changes`, from the holder's records by subject. The membership stays as it is. */
export const changesFrom = (records, { subjects }) => ({
  spreadMs: 0,
  parts: subjects
    .filter((subject) => subject !== 'insurer')
    .map((subject) => ({
      subject,
      memberId: holder.id,
      stamp: subject,
      data: { [subject]: [], ...NOTHING, ...records }[subject],
    })),
});
