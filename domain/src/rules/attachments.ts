export const MEDIA_TYPES = { jpg: 'image/jpeg', png: 'image/png', pdf: 'application/pdf' } as const;
export type FileExtension = keyof typeof MEDIA_TYPES;

/** An upload's URL is this path and its name. Staff read the same URL under `/staff`. */
export const UPLOADS_PATH = '/uploads/';
export const UPLOAD_NAME = /^[0-9a-f-]{36}\.(?:jpg|png|pdf)$/;

export const isPdf = (urlOrName: string) => urlOrName.endsWith('.pdf');
