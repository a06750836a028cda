import { localized } from '@dental/domain/text/language';
import { inDeviceLanguage } from '../language';

/** What a member sends about a request after filing it. */
export const FOLLOW_UP_WORDS = inDeviceLanguage(
  localized(
    {
      documents: {
        name: 'Documentos',
        title: 'Adicionar documento',
        hint: 'Envie tudo de uma vez, e o pedido volta para a análise.',
        about: 'O que falta',
        statement: 'Declaração por escrito',
        statementHint: 'Não tem algum documento? Explique aqui, como “não foi feita radiografia”.',
        send: 'Enviar documentos',
        closed: 'Este pedido não espera mais documentos.',
      },
      reanalysis: {
        name: 'Reanálise',
        title: 'Pedir reanálise',
        hint: 'Ela tem protocolo e prazo próprios. O que já foi aprovado não muda.',
        about: 'Valor em questão',
        statement: 'Por que você discorda?',
        statementHint: 'Conte com as suas palavras. Se tiver um documento novo, anexe abaixo.',
        send: 'Enviar para reanálise',
        closed: 'Este pedido não pode ir para reanálise agora.',
      },
      payout: {
        title: 'Novos dados',
        change: 'Alterar onde receber',
        giveNew: 'Informar novos dados',
        hint: 'A troca fica registrada no andamento do pedido.',
        returnedHint: 'Informe outra chave ou conta em seu nome, e pagamos de novo.',
        current: 'Dados atuais',
        refused: 'Dados que o banco recusou',
        save: 'Salvar novos dados',
        closed: 'Só quem fez o pedido altera estes dados, e só até o pagamento seguir para o banco.',
      },
    },
    {
      documents: {
        name: 'Documents',
        title: 'Add document',
        hint: 'Send everything together, and the request returns to review.',
        about: 'What is missing',
        statement: 'Written statement',
        statementHint: 'Is there a document that you do not have? Say so here, like “no X-ray was taken”.',
        send: 'Send documents',
        closed: 'This request no longer waits for documents.',
      },
      reanalysis: {
        name: 'Reanalysis',
        title: 'Ask for reanalysis',
        hint: 'It has its own protocol and due date. What is already approved stays.',
        about: 'Amount in question',
        statement: 'Why do you disagree?',
        statementHint: 'Use your own words. If you have a new document, attach it below.',
        send: 'Send for reanalysis',
        closed: 'This request cannot go to reanalysis now.',
      },
      payout: {
        title: 'New payout details',
        change: 'Change payout details',
        giveNew: 'Give new details',
        hint: "The change is recorded in the request's timeline.",
        returnedHint: 'Give another key or account in your name, and we pay again.',
        current: 'Current details',
        refused: 'Details that the bank refused',
        save: 'Save new details',
        closed: 'Only whoever filed the request changes these, and only until the payment goes to the bank.',
      },
    },
  ),
);
