import { IMPORT_WORDS } from '@dental/domain/text/imports';
import { LANGUAGE_TAGS, localized } from '@dental/domain/text/language';
import { MAX_IMPORT_MB, MAX_IMPORT_ROWS } from '@dental/domain/wire/imports';
import { inBrowserLanguage, LANGUAGE } from './language';

export const formatCount = (count: number) => count.toLocaleString(LANGUAGE_TAGS[LANGUAGE]);

const maxRows = formatCount(MAX_IMPORT_ROWS);

export const IMPORT_PAGE_WORDS = {
  ...inBrowserLanguage(IMPORT_WORDS),
  ...inBrowserLanguage(
    localized(
      {
        subtitle: 'Um arquivo entra inteiro ou não entra. As linhas atualizam pelo id, e nada é apagado.',
        kindLabel: 'O que importar',
        kindHint: 'Na primeira carga, siga a ordem da lista.',
        file: 'Arquivo',
        fileHint: `CSV ou xlsx, com até ${MAX_IMPORT_MB} MB e ${maxRows} linhas.`,
        fileNeeded: 'Escolha um arquivo.',
        fileTooBig: `O arquivo passa de ${MAX_IMPORT_MB} MB. Divida-o.`,
        fileChanged: 'O arquivo mudou depois de escolhido. Escolha-o de novo.',
        check: 'Conferir sem salvar',
        import: 'Importar',
        sending: 'Enviando o arquivo',
        imported: 'Arquivo importado.',
        faults: 'Problemas no arquivo',
        column: 'Coluna',
        problem: 'Problema',
        columns: 'Colunas',
        template: 'Baixar modelo',
        need: 'Preenchimento',
        required: 'Obrigatório',
        optional: 'Opcional',
        example: 'Exemplo',
      },
      {
        subtitle: 'A file goes in whole or not at all. Rows update by id, and nothing is deleted.',
        kindLabel: 'What to import',
        kindHint: "For a first load, follow the list's order.",
        file: 'File',
        fileHint: `CSV or xlsx, up to ${MAX_IMPORT_MB} MB and ${maxRows} rows.`,
        fileNeeded: 'Choose a file.',
        fileTooBig: `The file is over ${MAX_IMPORT_MB} MB. Split it.`,
        fileChanged: 'The file changed after you chose it. Choose it again.',
        check: 'Check without saving',
        import: 'Import',
        sending: 'Sending the file',
        imported: 'File imported.',
        faults: 'Problems in the file',
        column: 'Column',
        problem: 'Problem',
        columns: 'Columns',
        template: 'Download template',
        need: 'Value',
        required: 'Required',
        optional: 'Optional',
        example: 'Example',
      },
    ),
  ),
};
