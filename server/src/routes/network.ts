import { idParams, pageOf } from '@dental/domain/wire/common';
import * as wire from '@dental/domain/wire/network';
import { z } from 'zod';
import { listSpecialties } from '../db/network/providers';
import { wholePage } from '../db/paging';
import type { Routes } from './http/api';
import { viewerOf } from './http/guard';
import { providerDetail, rateProvider, searchNetwork } from '../services/network';

/** The list takes a scan of every provider, and changes only with an import. */
const SPECIALTIES_FRESH_MS = 60_000;

export const networkRoutes: Routes = (api, context) => {
  let specialties = { names: [] as string[], readAt: -Infinity };

  api.get(
    '/providers',
    {
      schema: {
        summary: 'Search the accredited network',
        querystring: wire.providerQuery,
        response: { 200: pageOf(wire.provider) },
      },
    },
    (request) => searchNetwork(context, request.query),
  );

  api.get(
    '/providers/:id',
    {
      schema: {
        summary: "A provider, with the caller's rating",
        params: idParams,
        response: { 200: wire.providerDetail },
      },
    },
    (request) => providerDetail(context, viewerOf(request), request.params.id),
  );

  api.get(
    '/specialties',
    { schema: { summary: "The network's specialties", response: { 200: pageOf(z.string()) } } },
    async () => {
      if (Date.now() - specialties.readAt > SPECIALTIES_FRESH_MS) {
        specialties = { names: await listSpecialties(context.db), readAt: Date.now() };
      }
      return wholePage(specialties.names);
    },
  );

  api.post(
    '/ratings',
    {
      schema: {
        summary: "Make or replace the caller's rating of a provider",
        body: wire.newRating,
        response: { 200: wire.rating },
      },
    },
    (request) => rateProvider(context, viewerOf(request), request.body),
  );
};
