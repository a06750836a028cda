import type { ErrorBody } from '@dental/domain/wire/common';
import { authorizeQuery } from '@dental/domain/wire/session';
import { z } from 'zod';
import type { AuthContext } from '../session';
import type { Ticket } from '../tickets';
import type { Markup } from './html';
import type { Reader } from './layout';

export const PAGE_PATHS = {
  signIn: '/session/authorize',
  askCode: '/session/first-access',
  setPassword: '/session/password',
  confirmEmail: '/session/confirm-email',
  confirmCode: '/session/confirm-email/code',
  confirmed: '/session/confirm-email/done',
};

export type PageName = keyof typeof PAGE_PATHS;

export const pageQuery = authorizeQuery.pick({ lang: true }).extend({ ticket: z.string().optional() });
export type PageQuery = z.infer<typeof pageQuery>;

export type Visit<Query extends PageQuery = PageQuery> = Reader & {
  query: Query;
  ticket?: Ticket;
  /** The caller's network address. */
  address: string;
  /** What a form shows again after a refusal. A password is never among it. */
  typed: { cpf?: string; code?: string };
  failure?: ErrorBody;
};

export type HostedPage<Query extends PageQuery = PageQuery> = {
  name: PageName;
  summary: string;
  show: (visit: Visit<Query>) => Markup;
  /** Gives the address to go to next, so that a reload there repeats nothing. */
  submit?: (context: AuthContext, visit: Visit<Query>, body: unknown) => Promise<string>;
};

/** The app's request travels in each link, so the pages need no cookie. A ticket goes only where it is passed. */
export function urlOf(page: PageName, { query: { ticket: _held, ...query } }: Visit, ticket?: string) {
  return `${PAGE_PATHS[page]}?${new URLSearchParams({ ...query, ...(ticket && { ticket }) })}`;
}
