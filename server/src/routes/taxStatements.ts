import { MEDIA_TYPES } from '@dental/domain/rules/attachments';
import { z } from 'zod';
import { printTaxStatement, taxSpreadsheet } from '../services/requests/taxStatement';
import type { Routes } from './http/api';
import { languageFor } from './http/failures';
import { asDownload, XLSX_TYPE } from './http/files';
import { staffOf, viewerOf } from './http/guard';
import { DOCUMENT_TURNS } from './http/turns';

const params = z.object({ year: z.coerce.number().int().min(2000).max(9999) });

export const taxStatementRoutes: Routes = (api, context) => {
  api.get(
    '/tax-statements/:year',
    {
      config: DOCUMENT_TURNS,
      schema: { summary: "The family's refunds of a year, as a PDF for income tax", params },
    },
    async (request, reply) => {
      const { year } = request.params;
      const { name, bytes } = await printTaxStatement(context, viewerOf(request), year, languageFor(request));
      return asDownload(reply, name, MEDIA_TYPES.pdf).send(bytes);
    },
  );

  api.get(
    '/staff/tax-statements/:year',
    {
      config: { access: 'admin', ...DOCUMENT_TURNS },
      schema: { summary: "Everyone's refunds of a year, as an xlsx file", params },
    },
    async (request, reply) => {
      const { year } = request.params;
      const { name, bytes } = await taxSpreadsheet(context, staffOf(request), year, languageFor(request));
      return asDownload(reply, name, XLSX_TYPE).send(bytes);
    },
  );
};
