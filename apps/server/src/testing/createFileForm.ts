export function createFileForm(content: Uint8Array | string, fieldName = 'file') {
  const form = new FormData();
  form.set(fieldName, new Blob([content]), 'upload');
  return form;
}
