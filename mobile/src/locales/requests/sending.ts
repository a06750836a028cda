import { localized } from '@dental/domain/text/language';
import { inDeviceLanguage } from '../language';

export const SENDING_WORDS = inDeviceLanguage(
  localized(
    {
      state: {
        draft: 'Rascunho',
        unqueued: 'Fora da fila',
        waiting: 'Aguardando envio',
        sending: 'Enviando',
        refused: 'Precisa de atenção',
      },
      untitled: 'Pedido sem dentista',
      sendingTitle: 'Enviando…',
      sendingHint: 'O envio continua se você sair desta tela.',
      trouble: {
        connection: { cause: '', until: 'quando houver conexão' },
        server: { cause: 'Nosso serviço está com uma falha.', until: 'quando ele voltar' },
        limit: { cause: 'Houve muitos envios em pouco tempo.', until: 'mais tarde' },
      },
      waitingHint: {
        request: (until: string) =>
          `O pedido está guardado neste aparelho e segue sozinho ${until}, com o app aberto. O protocolo sai na chegada.`,
        documents: (until: string) =>
          `Os documentos estão guardados neste aparelho e seguem sozinhos ${until}, com o app aberto.`,
      },
      sent: { request: 'Pedido enviado', documents: 'Documentos enviados', reanalysis: 'Reanálise pedida' },
      sameReceipt: 'Mesmo recibo, outra pessoa',
      statement: 'O que você escreveu',
      unqueuedHint: 'Você o tirou da fila para editar. Ele só segue quando você enviar de novo.',
      memberLeft:
        'A pessoa deste pedido não está mais no seu plano. Ela mesma pode pedir pelo app, ou o atendimento ajuda você.',
      editsUnsent: {
        request: 'Um envio anterior já tinha chegado, sem as suas alterações. Escolha qual versão vale.',
        other:
          'Um envio anterior já tinha chegado, sem as suas alterações. Mande o que falta pelo chat e descarte este rascunho.',
      },
      earlier: {
        title: 'Um envio anterior já tinha chegado',
        replaceHint: 'O que você alterou depois não foi enviado. Escolha qual versão vale.',
        supportHint:
          'O que você alterou depois não foi enviado, e a análise já começou. O atendimento ajuda a corrigir.',
        arrived: 'O que chegou',
        unsent: 'Com as suas alterações',
        replace: 'Cancelar e usar as alterações',
        keep: 'Ficar com o que chegou',
      },
      follow: 'Acompanhar pedido',
      gotIt: 'Entendi',
      sendNow: 'Enviar agora',
      edit: 'Editar',
      inDoubt:
        'Ainda não sabemos se este envio chegou. Para não duplicá-lo, só dá para editar quando o servidor responder.',
      discard: 'Descartar rascunho',
      discardTitle: 'Descartar este rascunho?',
      discardHint: 'O que você digitou e os arquivos anexados serão apagados deste aparelho.',
      discardConfirm: 'Descartar',
      keep: 'Manter',
    },
    {
      state: {
        draft: 'Draft',
        unqueued: 'Out of the queue',
        waiting: 'Waiting to send',
        sending: 'Sending',
        refused: 'Needs attention',
      },
      untitled: 'Request with no dentist yet',
      sendingTitle: 'Sending…',
      sendingHint: 'Sending goes on if you leave this screen.',
      trouble: {
        connection: { cause: '', until: 'once there is a connection' },
        server: { cause: 'Our service has a fault.', until: 'once that is mended' },
        limit: { cause: 'Too much was sent in a short time.', until: 'once some time has passed' },
      },
      waitingHint: {
        request: (until) =>
          `The request is kept on this device, and goes by itself ${until} and the app is open. The protocol number comes when it arrives.`,
        documents: (until) =>
          `The documents are kept on this device, and go by themselves ${until} and the app is open.`,
      },
      sent: { request: 'Request submitted', documents: 'Documents sent', reanalysis: 'Reanalysis requested' },
      sameReceipt: 'Same receipt, another person',
      statement: 'What you wrote',
      unqueuedHint: 'You took it out of the queue to edit it. It goes only when you submit it again.',
      memberLeft:
        'The person on this request is no longer on your plan. They can file it in the app themselves, or support can help you.',
      editsUnsent: {
        request: 'An earlier send had arrived, without your edits. Choose which version stands.',
        other:
          'An earlier send had arrived, without your edits. Send what is missing in the chat, and discard this draft.',
      },
      earlier: {
        title: 'An earlier send had arrived',
        replaceHint: 'What you changed since has not been sent. Choose which version stands.',
        supportHint:
          'What you changed since has not been sent, and the review has begun. Support can help to correct it.',
        arrived: 'What arrived',
        unsent: 'With your edits',
        replace: 'Cancel it and use my edits',
        keep: 'Keep what arrived',
      },
      follow: 'Follow the request',
      gotIt: 'Got it',
      sendNow: 'Send now',
      edit: 'Edit',
      inDoubt:
        'We do not know yet whether this arrived. So that it is not doubled, it can be edited only once the server answers.',
      discard: 'Discard draft',
      discardTitle: 'Discard this draft?',
      discardHint: 'What you typed and the attached files will be deleted from this device.',
      discardConfirm: 'Discard',
      keep: 'Keep',
    },
  ),
);
