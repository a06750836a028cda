/** React Native's XMLHttpRequest streams such a part from disk. Expo's `fetch` refuses it, so axios must stay on XHR. */
export async function appendFile(form: FormData, field: string, uri: string, name: string, type: string) {
  form.append(field, { uri, name, type } as unknown as Blob);
}
