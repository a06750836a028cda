import { headerOf } from '../imports/columns';
import type { FieldCounts, ImportKind, ImportProgress, ImportReport, RowFault } from '../wire/imports';
import { LANGUAGE_TAGS, localized, type Language } from './language';

export type CountName = Exclude<keyof ImportReport, 'ending' | 'fields' | 'ignoredColumns' | 'ignoredSheets'>;

export const FIELD_FATES = ['changed', 'cleared', 'blank', 'own'] as const satisfies (keyof FieldCounts)[];
export type FieldFate = (typeof FIELD_FATES)[number];

type ImportWords = {
  kind: Record<ImportKind, string>;
  stage: Record<ImportProgress['stage'], string>;
  count: Record<CountName, string>;
  fate: Record<FieldFate, string>;
  ignoredColumns: string;
  ignoredSheets: string;
  dryRunPassed: string;
  row: string;
  lastDay: string;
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
      omitted: 'Fora do arquivo',
      ended: 'Saem do plano',
      withoutCoordinates: 'Sem coordenadas',
      outdated: 'Mais antigos que o cadastro',
    },
    fate: {
      changed: 'Valores alterados',
      cleared: 'Valores apagados',
      blank: 'Em branco, mantidos',
      own: 'Do beneficiário, mantidos',
    },
    ignoredColumns: 'Colunas ignoradas',
    ignoredSheets: 'Abas ignoradas',
    dryRunPassed: 'O arquivo está correto. Nada foi salvo ainda.',
    row: 'Linha',
    lastDay: 'Último dia',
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
      omitted: 'Not in the file',
      ended: 'Leaving the plan',
      withoutCoordinates: 'Without coordinates',
      outdated: 'Older than the record',
    },
    fate: {
      changed: 'Values changed',
      cleared: 'Values cleared',
      blank: 'Blank, kept',
      own: "Member's own, kept",
    },
    ignoredColumns: 'Ignored columns',
    ignoredSheets: 'Ignored sheets',
    dryRunPassed: 'The file is sound. Nothing is saved yet.',
    row: 'Row',
    lastDay: 'Last day',
  },
);

/** The counts that a report holds, in the order in which they are shown. */
export const countsIn = (report: ImportReport) =>
  (Object.keys(IMPORT_WORDS.pt.count) as CountName[]).flatMap((name) => {
    const count = report[name];
    return count === undefined ? [] : { name, count };
  });

/** `E-mail (12), CEP (3)`, or nothing. */
export const columnsWith = (
  fate: FieldFate,
  kind: ImportKind,
  { fields }: ImportReport,
  language: Language,
) =>
  fields
    .filter((counts) => counts[fate])
    .map(
      (counts) =>
        `${headerOf(kind, counts.field, language)} (${counts[fate].toLocaleString(LANGUAGE_TAGS[language])})`,
    )
    .join(', ');

/** What of a file was not read. */
export const ignoredIn = (report: ImportReport) =>
  (['ignoredSheets', 'ignoredColumns'] as const).flatMap((name) =>
    report[name].length ? { name, list: report[name].join(', ') } : [],
  );

export const rowText = ({ row, sheet }: Pick<RowFault, 'row' | 'sheet'>) =>
  sheet ? `${row} (${sheet})` : String(row);
