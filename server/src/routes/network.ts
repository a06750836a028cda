import { idParams, pageOf } from '@dental/domain/wire/common';
import * as wire from '@dental/domain/wire/network';
import { z } from 'zod';
import type { Routes } from './http/api';
import { viewerOf } from './http/guard';
import { searchNetwork, specialtiesPage } from '../services/network';
import { providerDetail, rateProvider } from '../services/ratings';

export const networkRoutes: Routes = (api, context) => {
  api.get(
    '/providers',
    {
      schema: {
        summary: 'Search the accredited network',
        querystring: wire.providerQuery,
        response: { 200: wire.providerPage },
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
    () => specialtiesPage(context),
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
