import { MAX_UPLOAD_MB } from '@dental/domain/rules/limits';
import { localized } from '@dental/domain/text/language';
import { inDeviceLanguage } from './language';

export const ATTACHMENT_WORDS = inDeviceLanguage(
  localized(
    {
      source: { camera: 'Câmera', photos: 'Fotos', files: 'Arquivos' },
      rules: (max: number) =>
        `Até ${max} fotos ou PDFs, de até ${MAX_UPLOAD_MB} MB cada. Fotos grandes são reduzidas.`,
      unavailable: {
        camera: 'Sem acesso à câmera. Escolha um arquivo, ou libere a câmera nos ajustes do aparelho.',
        photos: 'Não foi possível abrir as suas fotos. Escolha um arquivo.',
        files: 'Não foi possível abrir o arquivo. Baixe-o para o aparelho e tente de novo.',
      },
      chooseFile: 'Escolher arquivo',
      fault: {
        empty: 'O arquivo está vazio.',
        tooLarge: `O arquivo passa de ${MAX_UPLOAD_MB} MB. Divida-o ou fotografe as páginas.`,
        wrongKind: 'Só aceitamos JPEG, PNG ou PDF.',
        unreadable:
          'A imagem está danificada ou num formato que este aparelho não lê, como HEIC. Envie em JPEG, PNG ou PDF.',
        repeated: 'Este arquivo já está anexado.',
        notKept: 'Não foi possível guardar o arquivo. Libere espaço no aparelho e tente de novo.',
      },
      leftOut: (count: number, max: number) =>
        `O limite é de ${max} arquivos: ${count} ${count === 1 ? 'ficou' : 'ficaram'} de fora.`,
      gone: 'Este arquivo não está mais no aparelho. Remova-o e anexe de novo.',
      refused: 'Remova o arquivo recusado para continuar.',
      photo: 'Foto',
      numbered: (position: number) => `Documento ${position}`,
      preparing: 'Preparando arquivos…',
      uploading: (percent: number) => `Enviando ${percent}%`,
      uploaded: 'Pronto',
      notAccepted: 'Recusado',
      warning: {
        needsPassword: {
          title: 'Precisa de senha',
          hint: 'A análise não consegue abrir este PDF. Troque-o por uma cópia sem senha ou por um print.',
        },
        cancelled: {
          title: 'Nota cancelada',
          hint: 'Esta nota foi cancelada ou substituída. Peça ao dentista a que está valendo.',
        },
        sameFile: {
          title: 'Arquivo já enviado',
          hint: 'Este arquivo já está em outro pedido. Só siga se for a parte de outra pessoa da família.',
        },
        alreadyFiled: {
          title: 'Parece já ter sido pedido',
          hint: 'Já existe um pedido com os dados deste recibo. Confira antes de enviar outro.',
        },
      },
      seeRequest: 'Ver o outro pedido',
      waiting: 'Guardado no aparelho',
      failed: 'Falhou',
      failedHint: 'O envio falhou. O arquivo está guardado.',
      retry: (name: string) => `Tentar de novo: ${name}`,
      remove: (name: string) => `Remover ${name}`,
      open: (name: string) => `Abrir ${name}`,
      zoomIn: 'Ampliar',
      zoomOut: 'Reduzir',
      notOpened: 'Não foi possível abrir. Confira a conexão e tente de novo.',
    },
    {
      source: { camera: 'Camera', photos: 'Photos', files: 'Files' },
      rules: (max) =>
        `Up to ${max} photos or PDFs, of ${MAX_UPLOAD_MB} MB at most each. Large photos are shrunk.`,
      unavailable: {
        camera: "No access to the camera. Choose a file, or allow the camera in the phone's settings.",
        photos: 'Your photos could not be opened. Choose a file instead.',
        files: 'The file could not be opened. Download it to this device and try again.',
      },
      chooseFile: 'Choose a file',
      fault: {
        empty: 'The file is empty.',
        tooLarge: `The file is over ${MAX_UPLOAD_MB} MB. Split it, or photograph its pages.`,
        wrongKind: 'Only JPEG, PNG or PDF is accepted.',
        unreadable:
          'The image is damaged, or in a format that this device cannot read, such as HEIC. Send a JPEG, PNG or PDF.',
        repeated: 'This file is already attached.',
        notKept: 'The file could not be stored. Free some space on this device and try again.',
      },
      leftOut: (count, max) =>
        `The limit is ${max} files: ${count} ${count === 1 ? 'was' : 'were'} left out.`,
      gone: 'This file is no longer on this device. Remove it and attach it again.',
      refused: 'Remove the refused file to continue.',
      photo: 'Photo',
      numbered: (position) => `Document ${position}`,
      preparing: 'Preparing files…',
      uploading: (percent) => `Uploading ${percent}%`,
      uploaded: 'Ready',
      notAccepted: 'Refused',
      warning: {
        needsPassword: {
          title: 'Needs a password',
          hint: 'The reviewer cannot open this PDF. Replace it with a copy that has no password, or a screenshot.',
        },
        cancelled: {
          title: 'Cancelled invoice',
          hint: 'This invoice was cancelled or replaced. Ask the dentist for the valid one.',
        },
        sameFile: {
          title: 'File already sent',
          hint: "This file is already on another request. Go on only if this is another family member's share.",
        },
        alreadyFiled: {
          title: 'Seems already filed',
          hint: "There is already a request with this receipt's details. Check it before you send another.",
        },
      },
      seeRequest: 'See the other request',
      waiting: 'Kept on this device',
      failed: 'Failed',
      failedHint: 'The upload failed. The file is kept.',
      retry: (name) => `Try again: ${name}`,
      remove: (name) => `Remove ${name}`,
      open: (name) => `Open ${name}`,
      zoomIn: 'Zoom in',
      zoomOut: 'Zoom out',
      notOpened: 'It could not be opened. Check the connection and try again.',
    },
  ),
);
