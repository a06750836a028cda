import { localized } from '@dental/domain/text/language';
import { inBrowserLanguage } from './language';

export const FILE_WORDS = inBrowserLanguage(
  localized(
    {
      files: 'Arquivos',
      image: (place: number) => `Imagem ${place}`,
      pdf: (place: number) => `PDF ${place}`,
      attachment: 'Anexo',
      isNew: 'novo',
      zoomIn: 'Ampliar',
      zoomOut: 'Reduzir',
      rotate: 'Girar',
      download: 'Baixar',
      fullScreen: 'Tela cheia',
    },
    {
      files: 'Files',
      image: (place) => `Image ${place}`,
      pdf: (place) => `PDF ${place}`,
      attachment: 'Attachment',
      isNew: 'new',
      zoomIn: 'Zoom in',
      zoomOut: 'Zoom out',
      rotate: 'Rotate',
      download: 'Download',
      fullScreen: 'Full screen',
    },
  ),
);
