import { blobAt } from './blobAt';

export async function appendFile(form: FormData, field: string, uri: string, name: string, type: string) {
  form.append(field, new Blob([await blobAt(uri)], { type }), name);
}
