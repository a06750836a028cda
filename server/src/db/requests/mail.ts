import { isSecurityNews, newsOf, reminderDaysOf, type RequestNews } from '@dental/domain/rules/mail';
import { whoActsNext } from '@dental/domain/rules/requestStatus';
import { and, eq, sql } from 'drizzle-orm';
import { findCodeAddress } from '../codeAddresses';
import { only, type Db } from '../database';
import { insertMails, isReminder, isWaiting, type NewMail } from '../mail';
import { mails } from '../schema/mail';
import { members } from '../schema/members';
import type { StoredEvent } from '../schema/requests';
import type { RequestRow } from './read';

/** The contact address and the one trusted with codes; one null for a member who has neither. */
async function securityAddresses(tx: Db, memberId: string) {
  const { cpf, email } = only(await tx.select().from(members).where(eq(members.id, memberId)));
  const trusted = await findCodeAddress(tx, cpf);
  return [...new Set([email ?? trusted, trusted ?? email])];
}

async function mailsFor(tx: Db, request: RequestRow, news: RequestNews, at: string): Promise<NewMail[]> {
  const { id: requestId, protocol, version, filedBy } = request;
  const recipients = isSecurityNews(news) ? await securityAddresses(tx, filedBy) : [null];
  return [
    ...recipients.map((recipient) => ({
      requestId,
      recipient,
      content: { news, protocol, version },
      dueAt: at,
    })),
    ...reminderDaysOf(news).map((days) => ({
      requestId,
      content: { news: 'reminder' as const, protocol, version },
      dueAt: new Date(Date.parse(at) + days * 86_400_000).toISOString(),
    })),
  ];
}

/** Writes an event's mail and its reminders, and drops those of requests that wait for the member no more. */
export async function mailFilers(tx: Db, changed: RequestRow[], event: StoredEvent) {
  const answered = changed.filter((request) => whoActsNext(request) !== 'member').map(({ id }) => id);
  await tx
    .delete(mails)
    .where(and(sql`${mails.requestId} = any(${sql.param(answered)}::uuid[])`, isWaiting, isReminder));
  const news = newsOf(event);
  if (!news) return;
  const written = await Promise.all(changed.map((request) => mailsFor(tx, request, news, event.at)));
  await insertMails(tx, written.flat());
}
