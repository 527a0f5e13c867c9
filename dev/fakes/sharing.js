// Downloads the file. A browser cannot print to a file, so a PDF is downloaded as its HTML.
function downloadFile(fileName, content) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: 'application/octet-stream' }));
  link.download = fileName;
  link.click();
}

export const shareText = async ({ fileName, text }) => downloadFile(fileName, text);

export const sharePdf = async ({ fileName, html }) => downloadFile(`${fileName}.html`, html);
