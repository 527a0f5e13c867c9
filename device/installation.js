import * as Crypto from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

/** Resolves with an id that is kept in a file, so that an uninstall removes it. */
export async function getId() {
  const file = new File(Paths.document, 'installation-id');
  if (!file.exists) {
    file.create();
    file.write(Crypto.randomUUID());
  }
  return file.text();
}
