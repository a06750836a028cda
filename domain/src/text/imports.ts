import type { ImportKind, ImportProgress, ImportReport } from '../wire/imports';
import { localized } from './language';

export type CountName = Exclude<keyof ImportReport, 'ignoredColumns'>;

type ImportWords = {
  kind: Record<ImportKind, string>;
  stage: Record<ImportProgress['stage'], string>;
  count: Record<CountName, string>;
  ignoredColumns: string;
  dryRunPassed: string;
  row: string;
};

export const IMPORT_WORDS = localized<ImportWords>(
  {
    kind: {
      plans: 'Planos',
      coverage: 'Coberturas',
      contracts: 'Contratos',
      members: 'Beneficiários',
      providers: 'Prestadores',
      treatments: 'Tratamentos',
      glossary: 'Dicionário',
    },
    stage: { reading: 'Lendo as linhas', checking: 'Conferindo com o cadastro', saving: 'Salvando' },
    count: {
      created: 'Novos',
      updated: 'Alterados',
      unchanged: 'Sem mudança',
      withoutCoordinates: 'Sem coordenadas',
      outdated: 'Mais antigos que o cadastro',
    },
    ignoredColumns: 'Colunas ignoradas',
    dryRunPassed: 'O arquivo está correto. Nada foi salvo ainda.',
    row: 'Linha',
  },
  {
    kind: {
      plans: 'Plans',
      coverage: 'Coverage',
      contracts: 'Contracts',
      members: 'Members',
      providers: 'Providers',
      treatments: 'Treatments',
      glossary: 'Dictionary',
    },
    stage: { reading: 'Reading rows', checking: 'Checking against the records', saving: 'Saving' },
    count: {
      created: 'Created',
      updated: 'Updated',
      unchanged: 'Unchanged',
      withoutCoordinates: 'Without coordinates',
      outdated: 'Older than the record',
    },
    ignoredColumns: 'Ignored columns',
    dryRunPassed: 'The file is sound. Nothing is saved yet.',
    row: 'Row',
  },
);

/** The counts that a report holds, in the order in which they are shown. */
export const countsIn = (report: ImportReport) =>
  (Object.keys(IMPORT_WORDS.pt.count) as CountName[]).flatMap((name) => {
    const count = report[name];
    return count === undefined ? [] : { name, count };
  });
