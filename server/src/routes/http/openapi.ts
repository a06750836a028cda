import { errorBody } from '@dental/domain/wire/common';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Api } from './api';
import { accessOf } from './guard';

/** Describes every route that is added after it, with who may call it as `x-access`. */
export async function describeRoutes(api: Api) {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Dental member API', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (route) => {
      const access = accessOf(route.url, route.route.config?.access);
      const response = { ...(route.schema?.response as object | undefined), default: errorBody };
      const schema = {
        ...route.schema,
        response,
        security: access === 'public' ? [] : [{ bearer: [] }],
        'x-access': access,
      };
      return jsonSchemaTransform({ ...route, schema });
    },
  });
  api.get('/openapi.json', { config: { access: 'public' }, schema: { summary: 'This document' } }, () =>
    api.swagger(),
  );
}
