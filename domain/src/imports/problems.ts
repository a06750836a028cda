import { localized, type Localized } from '../text/language';
import { problemText } from '../text/problems';

/** What is wrong with a cell or a row, and how to mend it. Row schemas carry the keys. */
const PROBLEMS = {
  'cell.scientific': localized(
    'A planilha transformou este número em notação científica e perdeu dígitos. Exporte de novo, com a coluna formatada como texto.',
    'The spreadsheet turned this number into scientific notation and lost digits. Export again, with the column formatted as text.',
  ),
  'cell.formulaError': localized(
    'A célula contém um erro de fórmula. Corrija-o na planilha.',
    'The cell holds a formula error. Mend it in the spreadsheet.',
  ),
  'cell.noResult': localized(
    'A célula tem uma fórmula sem resultado salvo. Abra a planilha, recalcule e salve de novo.',
    'The cell holds a formula with no saved result. Open the spreadsheet, recalculate and save it again.',
  ),
  'cell.merged': localized(
    'A célula está mesclada com a de outra coluna. Desfaça a mesclagem.',
    'The cell is merged with one of another column. Unmerge them.',
  ),
  'cell.garbled': localized(
    'O texto tem caracteres corrompidos. Exporte de novo, em UTF-8.',
    'The text has garbled characters. Export again, as UTF-8.',
  ),
  'cell.cutShort': localized(
    'O arquivo termina com só o começo do valor cadastrado, e parece cortado. Exporte-o de novo ou, se o valor está certo, termine-o com uma quebra de linha.',
    'The file ends with only the start of the stored value, and looks cut short. Export it again or, if the value is right, end it with a line break.',
  ),
  'date.serial': localized(
    'Parece o número de dia de uma planilha. Formate a coluna como data.',
    "This looks like a spreadsheet's day number. Format the column as a date.",
  ),
  'date.shortYear': localized('Escreva o ano com quatro dígitos.', 'Write the year with four digits.'),
  'moment.invalid': localized(
    'Use uma data, dia primeiro, com ou sem hora, como 10/03/2026 14:30.',
    'Use a date, day first, with or without a time, like 10/03/2026 14:30.',
  ),
  'date.future': localized('Esta data está no futuro.', 'This date is in the future.'),
  'date.beforeBirth': localized(
    'Esta data é anterior ao nascimento. Para quem continua no plano, deixe em branco.',
    'This date is before the birth date. For someone who stays in the plan, leave it blank.',
  ),
  'name.invalid': localized('Isto não é um nome.', 'This is not a name.'),
  'active.invalid': localized(
    'Use ativo ou cancelado, ou sim ou não.',
    'Use active or cancelled, or yes or no.',
  ),
  'yesNo.invalid': localized('Use sim ou não.', 'Use yes or no.'),
  'count.invalid': localized('Use um número inteiro, como 180.', 'Use a whole number, like 180.'),
  'cns.invalid': localized('O CNS tem 15 dígitos.', 'A CNS has 15 digits.'),
  'card.invalid': localized(
    'Use de 1 a 40 letras ou dígitos, não só zeros, com ou sem pontos e traços.',
    'Use 1 to 40 letters or digits, not all zeros, with or without dots and dashes.',
  ),
  'segment.invalid': localized('Use coletivo ou individual.', 'Use group or individual.'),
  'contractStatus.invalid': localized(
    'Use ativo, suspenso ou cancelado.',
    'Use active, suspended or cancelled.',
  ),
  'role.invalid': localized('Use titular ou dependente.', 'Use holder or dependent.'),
  'providerType.invalid': localized('Use dentista ou clínica.', 'Use dentist or clinic.'),
  'treatmentStatus.invalid': localized(
    'Use autorizado, em andamento, concluído ou cancelado.',
    'Use authorized, in_progress, completed or cancelled.',
  ),
  'procedure.invalid': localized(
    'Escreva código, código:dente ou código:dente:situação, e separe os procedimentos com |.',
    'Write code, code:tooth or code:tooth:status, with | between procedures.',
  ),
  'code.invalid': localized(
    'Use um só código, de até 20 letras ou dígitos, como 81000030.',
    'Use one code of up to 20 letters or digits, like 81000030.',
  ),
  'degrees.invalid': localized('Use graus decimais, como -23,5505.', 'Use decimal degrees, like -23.5505.'),
  'position.abroad': localized(
    'Fica fora do Brasil. Confira o sinal e a ordem de latitude e longitude, ou deixe as duas em branco.',
    'This lies outside Brazil. Check the sign and the order of latitude and longitude, or leave both blank.',
  ),
  'holder.required': localized(
    'Um dependente precisa do id do titular.',
    "A dependent needs their holder's id.",
  ),
  'holder.needless': localized(
    'Um titular não tem outro titular. Deixe em branco ou mude o tipo para dependente.',
    'A holder has no other holder. Leave this blank, or change the role to dependent.',
  ),
  'holder.unknown': localized(
    'Nenhum titular tem este id, no arquivo ou no cadastro.',
    'No holder has this id, in the file or on record.',
  ),
  'holder.otherContract': localized(
    'Este titular é de outro contrato.',
    'This holder is on another contract.',
  ),
  'holder.leavesDependents': localized(
    'Este titular tem dependentes que não estão no arquivo. Inclua-os, para mudarem com ele.',
    'This holder has dependents who are not in the file. Include them, so that they move too.',
  ),
  'cpf.changed': localized(
    'Este beneficiário está cadastrado com outro CPF, e o CPF não pode mudar.',
    'This member is on record with another CPF, and a CPF cannot change.',
  ),
  'treatment.otherMember': localized(
    'Este tratamento está cadastrado para outro beneficiário. Cancele-o e use um novo id.',
    'This treatment is on record for another member. Cancel it and use a new id.',
  ),
  'plan.unknown': localized(
    'Nenhum plano tem este id. Importe os planos antes.',
    'No plan has this id. Import the plans first.',
  ),
  'contract.unknown': localized(
    'Nenhum contrato tem este id. Importe os contratos antes.',
    'No contract has this id. Import the contracts first.',
  ),
  'member.unknown': localized(
    'Nenhum beneficiário tem este id. Importe os beneficiários antes.',
    'No member has this id. Import the members first.',
  ),
  'provider.unknown': localized(
    'Nenhum prestador tem este id. Importe os prestadores antes.',
    'No provider has this id. Import the providers first.',
  ),
  'row.tooWide': localized(
    'A linha tem mais células que o cabeçalho. Ponha entre aspas os valores que contêm o separador.',
    'The row has more cells than the header. Put quotes around values that hold the separator.',
  ),
  'row.cutShort': localized(
    'A última linha tem menos células que o cabeçalho: o arquivo parece cortado. Exporte-o de novo, ou complete a linha com separadores.',
    'The last row has fewer cells than the header: the file looks cut short. Export it again, or complete the row with separators.',
  ),
  'row.strayQuote': localized(
    'Aspas se abrem nesta linha e só se fecham em outra, engolindo linhas inteiras. Remova-as.',
    'A quote opens in this row and closes only in another, swallowing whole rows. Remove it.',
  ),
  'row.openQuote': localized(
    'Aspas se abrem nesta linha e não se fecham, ou a linha é longa demais.',
    'A quote opens in this row and never closes, or the row is too long.',
  ),
  'row.total': localized(
    'Parece uma linha de totais. Remova-a.',
    'This looks like a row of totals. Remove it.',
  ),
  'file.empty': localized('O arquivo não tem linhas de dados.', 'The file has no rows of data.'),
  'column.missing': localized('Falta esta coluna no cabeçalho.', 'This column is missing from the header.'),
  'column.repeated': localized('Esta coluna aparece duas vezes.', 'This column appears twice.'),
};

export type ImportProblem = keyof typeof PROBLEMS;

/** A checked key for a schema's message. */
export const importProblem = (key: ImportProblem) => key;

const isImportProblem = (key: string): key is ImportProblem => key in PROBLEMS;

/** For an import's own problems, and those that it shares with forms. */
export const problemWords = (key: string): Localized<string> =>
  isImportProblem(key) ? PROBLEMS[key] : localized(problemText(key, 'pt'), problemText(key, 'en'));

export const repeatsRow = (row: string) =>
  localized(`Já aparece na linha ${row}.`, `This is already on row ${row}.`);

export const belongsTo = (id: string) =>
  localized(`Já pertence ao registro de id ${id}.`, `This already belongs to the record with id ${id}.`);
