import { getDocumentAsync } from 'expo-document-picker';

const PDF_TYPE = 'application/pdf';

/**
 * Resolves with `{ name, size, formPart }` for each picked PDF, or with none if the user cancels.
 * axios sends with XMLHttpRequest, which streams a `{ uri, name, type }` form part from disk.
 */
export async function pickPdfs() {
  // The cached copy stays readable for a retry after the file provider's grant has ended.
  const { assets } = await getDocumentAsync({
    type: PDF_TYPE,
    multiple: true,
    copyToCacheDirectory: true,
  });
  return (assets ?? []).map(({ uri, name, size }) => ({
    name,
    size: size ?? 0,
    formPart: { uri, name, type: PDF_TYPE },
  }));
}
