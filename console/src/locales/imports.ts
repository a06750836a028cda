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
        subtitle:
          'Um arquivo entra inteiro ou não entra. As linhas atualizam pelo id. Um valor só é apagado se você confirmar.',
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
        importing: 'Importando',
        imported: 'Arquivo importado.',
        running: 'Em andamento',
        last: 'Última importação',
        interrupted: 'A importação foi interrompida, e nada foi salvo. Envie o arquivo de novo.',
        byColumn: 'Mudanças por coluna',
        andMore: (count: string) => `E mais ${count}.`,
        clear: 'Importar e apagar',
        clearQuestion: 'Apagar o que está em branco no arquivo?',
        clearConsequence: (columns: string) =>
          `Estes valores saem do cadastro: ${columns}. Só voltam se forem importados de novo.`,
        replaceQuestion: 'Apagar o que o arquivo substitui?',
        replaceConsequence:
          'Um endereço novo substitui todo o antigo, e quem volta a estar ativo perde a data de exclusão.',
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
        subtitle:
          'A file goes in whole or not at all. Rows update by id. A value is cleared only if you confirm.',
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
        importing: 'Importing',
        imported: 'File imported.',
        running: 'Running',
        last: 'Last import',
        interrupted: 'The import was interrupted, and nothing was saved. Send the file again.',
        byColumn: 'Changes by column',
        andMore: (count) => `And ${count} more.`,
        clear: 'Import and clear',
        clearQuestion: 'Clear what is blank in the file?',
        clearConsequence: (columns) =>
          `These values leave the records: ${columns}. They come back only if imported again.`,
        replaceQuestion: 'Clear what the file replaces?',
        replaceConsequence:
          'A new address replaces all of the old one, and whoever is active again loses their last day.',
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
