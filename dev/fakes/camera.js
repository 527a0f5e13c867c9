// Opens the browser's file chooser. A test sets `globalThis.fakeCamera` to
// `{ isDenied, pendingUris }` for a refused permission or a result that outlived the app.

function chooseFiles(isMultiple) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple: isMultiple,
      onchange: () => resolve([...input.files].map((file) => URL.createObjectURL(file))),
      oncancel: () => resolve([]),
    });
    input.click();
  });
}

export const requestPermission = async () => !globalThis.fakeCamera?.isDenied;

export const takePhoto = () => chooseFiles(false);

export const pickFromLibrary = (maxCount) => chooseFiles(maxCount > 1);

export const takePendingResult = async () => globalThis.fakeCamera?.pendingUris?.splice(0) ?? [];
