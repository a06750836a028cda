import { localized } from '@dental/domain/text/language';
import { inDeviceLanguage } from '../language';

export const SENDING_WORDS = inDeviceLanguage(
  localized(
    {
      state: {
        draft: 'Rascunho',
        waiting: 'Aguardando envio',
        sending: 'Enviando',
        refused: 'Precisa de atenção',
      },
      untitled: 'Pedido sem dentista',
      documentsFor: (provider: string) => `Documentos para ${provider}`,
      sendingTitle: 'Enviando…',
      roundState: (state: string) => `Documentos: ${state.toLowerCase()}`,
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
      sent: { request: 'Pedido enviado', documents: 'Documentos enviados' },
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
      state: { draft: 'Draft', waiting: 'Waiting to send', sending: 'Sending', refused: 'Needs attention' },
      untitled: 'Request with no dentist yet',
      documentsFor: (provider) => `Documents for ${provider}`,
      sendingTitle: 'Sending…',
      roundState: (state) => `Documents: ${state.toLowerCase()}`,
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
      sent: { request: 'Request submitted', documents: 'Documents sent' },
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
