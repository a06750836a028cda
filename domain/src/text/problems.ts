import { formatReais } from '../input/money';
import * as limits from '../rules/limits';
import type { Language } from './language';

const maxAmount = formatReais(limits.MAX_AMOUNT_BRL);

/** What is wrong with a field and what to do about it, as [Portuguese, English]. Schemas carry the keys. */
const PROBLEMS = {
  required: ['Preencha este campo.', 'Fill in this field.'],
  invalid: ['Confira este campo.', 'Check this field.'],
  tooLong: ['Texto longo demais. Encurte-o.', 'This text is too long. Shorten it.'],
  readOnly: ['Este campo não pode ser alterado aqui.', 'This field cannot be changed here.'],
  'id.invalid': ['Use um UUID.', 'Use a UUID.'],
  'cursor.invalid': ['Use o nextCursor da página anterior.', 'Use the nextCursor of the previous page.'],
  'cpf.invalid': ['Confira os 11 dígitos do CPF.', 'Check the 11 digits of the CPF.'],
  'taxId.invalid': [
    'Confira o CPF ou CNPJ como está no recibo.',
    'Check the CPF or CNPJ against the receipt.',
  ],
  'cep.invalid': ['O CEP tem 8 dígitos, como 04022-020.', 'A CEP has 8 digits, like 04022-020.'],
  'state.invalid': ['Use a sigla do estado, como SP.', "Use the state's two letters, like SP."],
  'email.invalid': ['Digite um e-mail como nome@exemplo.com.', 'Type an e-mail like name@example.com.'],
  'phone.invalid': [
    'Digite o DDD e o número: 10 ou 11 dígitos.',
    'Type the area code and the number: 10 or 11 digits.',
  ],
  'cro.invalid': [
    'Digite o estado e o número do CRO, como SP 12345.',
    'Type the state and number of the CRO, like SP 12345.',
  ],
  'tooth.invalid': [
    'Use o número do dente: 11 a 48, ou 51 a 85 para dentes de leite.',
    'Use the tooth number: 11 to 48, or 51 to 85 for milk teeth.',
  ],
  'date.invalid': ['Digite uma data real, como 10/03/2026.', 'Type a real date, day first, like 10/03/2026.'],
  'serviceDate.required': ['Informe a data do atendimento.', 'Enter the service date.'],
  'serviceDate.future': [
    'A data do atendimento não pode estar no futuro. Se ele ainda vai acontecer, peça uma prévia.',
    'The service date cannot be in the future. If it has not happened yet, file a prior request.',
  ],
  'serviceDate.tooOld': [
    `Só há reembolso para atendimentos dos últimos ${limits.MAX_SERVICE_AGE_DAYS} dias. Confira a data.`,
    `Only services from the last ${limits.MAX_SERVICE_AGE_DAYS} days can be refunded. Check the date.`,
  ],
  'amount.invalid': [
    'Digite o valor em reais, com até dois decimais, como 1.850,00.',
    'Type the amount in reais, with two decimals at most, like 1.850,00.',
  ],
  'amount.positive': ['Informe um valor maior que zero.', 'Enter an amount above zero.'],
  'amount.tooHigh': [`O valor máximo é ${maxAmount}.`, `The highest amount is ${maxAmount}.`],
  'procedures.required': ['Escolha ao menos um procedimento.', 'Choose at least one procedure.'],
  'procedures.tooMany': [
    `Escolha até ${limits.MAX_PROCEDURES} procedimentos.`,
    `Choose up to ${limits.MAX_PROCEDURES} procedures.`,
  ],
  'procedures.notReimbursable': [
    'Há um procedimento que o plano não reembolsa. Remova-o.',
    'The plan does not reimburse one of these procedures. Remove it.',
  ],
  'attachments.required': ['Anexe ao menos um documento.', 'Attach at least one document.'],
  'answer.required': [
    'Anexe um documento ou escreva uma declaração.',
    'Attach a document or write a statement.',
  ],
  'attachments.tooMany': [
    `Anexe até ${limits.MAX_ATTACHMENTS} arquivos.`,
    `Attach up to ${limits.MAX_ATTACHMENTS} files.`,
  ],
  'attachments.repeated': ['Um arquivo foi anexado duas vezes.', 'A file is attached twice.'],
  'attachment.unknown': [
    'Este arquivo não está entre os seus envios. Envie-o de novo.',
    'This file is not among your uploads. Upload it again.',
  ],
  'payout.required': ['Informe uma chave Pix ou uma conta bancária.', 'Enter a Pix key or a bank account.'],
  'payout.both': [
    'Informe a chave Pix ou a conta bancária, não as duas.',
    'Enter the Pix key or the bank account, not both.',
  ],
  'payout.returned': [
    'O banco já devolveu um pagamento feito com estes dados. Informe outra chave ou conta.',
    'The bank has already returned a payment made with these details. Give another key or account.',
  ],
  'pixKey.invalid': [
    'Confira a chave Pix e o tipo de chave escolhido.',
    'Check the Pix key and the type of key you chose.',
  ],
  'pixKey.ambiguous': [
    'Esta chave pode ser um CPF ou um celular. Escolha o tipo.',
    'This key could be a CPF or a phone. Choose its type.',
  ],
  'bankCode.invalid': [
    'Escolha o banco ou digite o código de 3 dígitos.',
    'Choose the bank or type its 3-digit code.',
  ],
  'branch.invalid': ['Digite a agência, como 0123 ou 0123-4.', 'Type the branch, like 0123 or 0123-4.'],
  'account.invalid': [
    'Digite a conta com o dígito, como 012345-6.',
    'Type the account with its check digit, like 012345-6.',
  ],
  'prior.unusable': [
    'Só um reembolso pode usar uma prévia, que deve estar aprovada, não paga e ser do mesmo beneficiário.',
    'Only a refund can use a prior request, which must be approved, unpaid and for the same beneficiary.',
  ],
  'approved.aboveAsked': ['Aprove no máximo o valor pedido.', 'Approve no more than the amount asked.'],
  'approved.lines': [
    'Informe um valor para cada linha. A soma deve ser o valor aprovado.',
    'Give an amount for each line. They must add up to the amount approved.',
  ],
  'approved.priorPaid': [
    'Este tratamento já foi pago pela prévia e não pode ser pago de novo.',
    'This care was already paid through its prior request, and cannot be paid again.',
  ],
  'justification.required': [
    'O valor passa da estimativa. Escreva a justificativa, que só a equipe vê.',
    'The amount is above the estimate. Write a justification, which only staff see.',
  ],
  'reason.partial': [
    'Explique ao beneficiário por que o valor é menor.',
    'Tell the member why the amount is lower.',
  ],
  'reason.denial': ['Explique ao beneficiário o motivo da negativa.', 'Tell the member why it is denied.'],
  'pendingDocuments.required': ['Liste todos os documentos que faltam.', 'List every missing document.'],
  'position.incomplete': ['Informe lat e lng juntos.', 'Give lat and lng together.'],
  'status.invalid': ['Escolha um dos status.', 'Choose one of the statuses.'],
  'stars.invalid': ['Escolha de 1 a 5 estrelas.', 'Choose 1 to 5 stars.'],
  'message.empty': ['Escreva uma mensagem ou anexe um arquivo.', 'Write a message or attach a file.'],
} satisfies Record<string, [string, string]>;

export type ProblemKey = keyof typeof PROBLEMS;

export const isProblemKey = (key: string): key is ProblemKey => key in PROBLEMS;

/** The words for a problem. Anything that is no key, such as a server's own message, is already words. */
export const problemText = (key: string, language: Language) =>
  isProblemKey(key) ? PROBLEMS[key][language === 'pt' ? 0 : 1] : key;
