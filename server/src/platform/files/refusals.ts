import { MAX_UPLOAD_MB } from '@dental/domain/rules/limits';
import { refusal } from '../refusal';

export const fileTooLarge = refusal(
  413,
  'file_too_large',
  `O arquivo passa de ${MAX_UPLOAD_MB} MB. Envie um menor, ou divida o PDF.`,
  `The file is over ${MAX_UPLOAD_MB} MB. Send a smaller one, or split the PDF.`,
);

export const imageTooLarge = (megapixels: number) =>
  refusal(
    413,
    'image_too_large',
    `A imagem passa de ${megapixels} megapixels. Envie uma com resolução menor.`,
    `The image is over ${megapixels} megapixels. Send one with a lower resolution.`,
  )();

export const imageTooLong = (pixels: number) =>
  refusal(
    413,
    'image_too_large',
    `Um lado da imagem passa de ${pixels} pixels. Recorte-a ou envie em partes.`,
    `A side of the image is over ${pixels} pixels. Crop it, or send it in parts.`,
  )();

export const tooComplex = refusal(
  413,
  'file_too_complex',
  'O arquivo é pesado demais para abrir. Envie uma foto do documento.',
  'The file takes too much to open. Send a photo of the document.',
);

export const fileLost = refusal(
  404,
  'file_lost',
  'Este arquivo não está mais no servidor. Fale com o atendimento.',
  'This file is no longer on the server. Contact support.',
);

export const quotaUsedUp = refusal(
  413,
  'upload_quota',
  'Você atingiu o limite de arquivos enviados em 30 dias. Fale com o atendimento.',
  'You have reached the limit of files uploaded in 30 days. Contact support.',
);

export const wrongKind = (kind: string | undefined) =>
  refusal(
    415,
    'file_kind',
    `${kind ? `Este arquivo é ${kind.toUpperCase()}` : 'Este arquivo não é uma foto nem um PDF'}. Envie JPEG, PNG ou PDF.`,
    `${kind ? `This file is ${kind.toUpperCase()}` : 'This file is neither a photo nor a PDF'}. Send a JPEG, PNG or PDF.`,
  )();

export const emptyFile = refusal(
  422,
  'file_empty',
  'O arquivo está vazio. Escolha-o de novo.',
  'The file is empty. Choose it again.',
);

export const brokenFile = refusal(
  422,
  'file_broken',
  'O arquivo está danificado ou incompleto. Fotografe ou baixe o documento de novo.',
  'The file is damaged or incomplete. Photograph or download the document again.',
);
