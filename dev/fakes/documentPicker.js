/** Opens the browser's file chooser. A browser uploads the `File` itself as the form part. */
export const pickPdfs = () =>
  new Promise((resolve) => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept: 'application/pdf', multiple: true });
    input.addEventListener('cancel', () => resolve([]));
    input.addEventListener('change', () =>
      resolve(
        [...input.files].map((file) => ({ name: file.name, size: file.size, formPart: file })),
      ),
    );
    input.click();
  });
