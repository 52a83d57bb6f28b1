/** Opens the browser's file chooser. Empty if it is cancelled. */
export function chooseFiles(accept: string, multiple = false): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    multiple,
    hidden: true,
  });
  document.body.append(input);
  return new Promise<File[]>(resolve => {
    input.onchange = input.oncancel = () =>
      resolve(Array.from(input.files ?? []));
    input.click();
  }).finally(() => input.remove());
}
