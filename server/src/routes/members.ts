import { idParams, pageOf, searchQuery } from '@dental/domain/wire/common';
import { contactCorrection, member, profileChange } from '@dental/domain/wire/members';
import { matchBody, membership } from '@dental/domain/wire/session';
import { memberFile, memberSummary } from '@dental/domain/wire/staff';
import type { Routes } from './http/api';
import { languageFor } from './http/failures';
import { accountOf, staffOf, viewerOf } from './http/guard';
import { correctContact, findMembers, openMemberFile } from '../services/memberFiles';
import { changeProfile, matchMembership } from '../services/members';

export const memberRoutes: Routes = (api, context) => {
  api.post(
    '/session/match',
    {
      config: { access: 'account' },
      schema: {
        summary: "The signed-in account's member, plan and family",
        body: matchBody,
        response: { 200: membership },
      },
    },
    (request) => matchMembership(context, accountOf(request), request.body.cpf),
  );

  api.patch(
    '/members/:id',
    {
      schema: {
        summary: "Change the caller's own contact data",
        params: idParams,
        body: profileChange,
        response: { 200: member },
      },
    },
    (request) =>
      changeProfile(context, viewerOf(request), request.params.id, request.body, languageFor(request)),
  );

  api.get(
    '/staff/members',
    {
      schema: {
        summary: 'Find members by CPF, card number or name',
        querystring: searchQuery,
        response: { 200: pageOf(memberSummary) },
      },
    },
    (request) => findMembers(context, staffOf(request), request.query),
  );

  api.get(
    '/staff/members/:id',
    {
      schema: {
        summary: 'A member, with contract and plan',
        params: idParams,
        response: { 200: memberFile },
      },
    },
    (request) => openMemberFile(context, staffOf(request), request.params.id),
  );

  api.patch(
    '/staff/members/:id',
    {
      schema: {
        summary: "Correct a member's contact data",
        params: idParams,
        body: contactCorrection,
        response: { 200: member },
      },
    },
    (request) =>
      correctContact(context, staffOf(request), request.params.id, request.body, languageFor(request)),
  );
};
