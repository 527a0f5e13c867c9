import { useMutation } from '@tanstack/react-query';
import sumBy from 'lodash/sumBy';
import { useEffect, useRef, useState } from 'react';

import { isUnreachable } from '../api/errors';
import { useAccount } from '../context/AccountContext';

/** @typedef {import('../api/schema').components['schemas']['RosterImportResponse']} RosterImport */

export const MAX_UPLOAD_MEGABYTES = 20;
// The server allows 30 s of parsing. The remainder is time in its queue.
// Longer than the server takes to give up on a PDF that hangs its parser.
export const PARSE_TIMEOUT_MS = 60_000;
const UPLOAD_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 400;
const TOO_LARGE_IMPORT = { status: 'failed', error_code: 'too_large' };

/** The server accepted the files, and no worker finished them within `PARSE_TIMEOUT_MS`. */
export class ImportTimeoutError extends Error {}

const sleep = (duration) => new Promise((resolve) => setTimeout(resolve, duration));

async function uploadFiles(api, files, { signal, onProgress }) {
  if (sumBy(files, 'size') > MAX_UPLOAD_MEGABYTES * 1024 * 1024) return TOO_LARGE_IMPORT;
  const form = new FormData();
  for (const file of files) form.append('files', file.formPart);
  try {
    const { data } = await api.post('/roster/parse', form, {
      signal,
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress }) => onProgress({ status: 'uploading', fraction: progress }),
    });
    return data;
  } catch (error) {
    if (error.response?.status === 413) return TOO_LARGE_IMPORT;
    throw error;
  }
}

/** @returns {Promise<RosterImport>} */
async function waitForResult(api, startedImport, { signal, onProgress }) {
  const deadline = Date.now() + PARSE_TIMEOUT_MS;
  let rosterImport = startedImport;
  while (['queued', 'parsing'].includes(rosterImport.status)) {
    if (Date.now() > deadline) {
      throw new ImportTimeoutError(`Import ${rosterImport.id} took over ${PARSE_TIMEOUT_MS} ms`);
    }
    onProgress(rosterImport);
    await sleep(POLL_INTERVAL_MS);
    rosterImport = (await api.get(`/roster/parse/${rosterImport.id}`, { signal })).data;
  }
  return rosterImport;
}

/**
 * `mutate(files)` uploads picked PDFs and resolves with the finished import. `progress` is the
 * unfinished import, or `{ status: 'uploading', fraction }`.
 */
export function useParseRoster() {
  const { api } = useAccount();
  const [progress, setProgress] = useState(null);
  const controller = useRef(null);
  // A retry waits for the files that the server already has, instead of queueing them again.
  const unfinishedImports = useRef(new WeakMap());

  async function parseFiles(files) {
    controller.current = new AbortController();
    const options = { signal: controller.current.signal, onProgress: setProgress };
    setProgress({ status: 'uploading', fraction: 0 });
    const startedImport =
      unfinishedImports.current.get(files) ?? (await uploadFiles(api, files, options));
    unfinishedImports.current.delete(files);
    try {
      return await waitForResult(api, startedImport, options);
    } catch (error) {
      const isResumable = error instanceof ImportTimeoutError || isUnreachable(error);
      if (isResumable) unfinishedImports.current.set(files, startedImport);
      throw error;
    }
  }

  const mutation = useMutation({ mutationFn: parseFiles });
  useEffect(() => () => controller.current?.abort(), []);

  function cancel() {
    controller.current?.abort();
    mutation.reset();
  }
  return { ...mutation, progress, cancel };
}
