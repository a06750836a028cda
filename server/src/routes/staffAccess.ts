import { idParams, pageOf } from '@dental/domain/wire/common';
import { codeAddress } from '@dental/domain/wire/session';
import {
  accessCode,
  auditEntry,
  auditQuery,
  codeAddressChange,
  newStaffAccount,
  staffAccount,
  staffAccountChange,
  staffCredentials,
} from '@dental/domain/wire/staff';
import type { Routes } from './http/api';
import { languageFor } from './http/failures';
import { staffOf } from './http/guard';
import { createStaffAccount } from '../auth/accounts';
import { correctCodeAddress, issueAgentCode, signMemberOut } from '../auth/memberAccess';
import { listStaffAccounts, renewColleagueCredentials, setStaffDisabled } from '../auth/staffAccounts';
import { auditPage } from '../services/audit';

export const staffAccessRoutes: Routes = (api, context) => {
  const config = { access: 'admin' } as const;

  api.post(
    '/staff/members/:id/access-code',
    {
      schema: {
        summary: 'Issue a first-access or reset code',
        params: idParams,
        response: { 200: accessCode },
      },
    },
    (request) => issueAgentCode(context, staffOf(request), request.params.id),
  );

  api.put(
    '/staff/members/:id/code-address',
    {
      schema: {
        summary: "Set where a member's sign-in codes are mailed",
        params: idParams,
        body: codeAddressChange,
        response: { 200: codeAddress },
      },
    },
    (request) =>
      correctCodeAddress(context, staffOf(request), request.params.id, request.body, languageFor(request)),
  );

  api.post(
    '/staff/members/:id/sign-out',
    { schema: { summary: "End all of a member's sign-ins and live codes", params: idParams } },
    async (request, reply) => {
      await signMemberOut(context, staffOf(request), request.params.id);
      return reply.status(204).send();
    },
  );

  api.get(
    '/staff/accounts',
    { config, schema: { summary: 'Every staff account', response: { 200: pageOf(staffAccount) } } },
    () => listStaffAccounts(context),
  );

  api.post(
    '/staff/accounts',
    {
      config,
      schema: { summary: 'Add a staff account', body: newStaffAccount, response: { 201: staffCredentials } },
    },
    async (request, reply) =>
      reply.status(201).send(await createStaffAccount(context, request.body, staffOf(request))),
  );

  api.patch(
    '/staff/accounts/:id',
    {
      config,
      schema: {
        summary: 'Disable or enable a staff account',
        params: idParams,
        body: staffAccountChange,
        response: { 200: staffAccount },
      },
    },
    (request) => setStaffDisabled(context, staffOf(request), request.params.id, request.body.disabled),
  );

  api.post(
    '/staff/accounts/:id/credentials',
    {
      config,
      schema: {
        summary: "Renew a colleague's password and authenticator key",
        params: idParams,
        response: { 200: staffCredentials },
      },
    },
    (request) => renewColleagueCredentials(context, staffOf(request), request.params.id),
  );

  api.get(
    '/staff/audit',
    {
      config,
      schema: {
        summary: 'What staff saw and changed',
        querystring: auditQuery,
        response: { 200: pageOf(auditEntry) },
      },
    },
    ({ query }) => auditPage(context, query),
  );
};
