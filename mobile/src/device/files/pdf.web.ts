export { download as sharePdf, download as showPdf } from './download.web';
