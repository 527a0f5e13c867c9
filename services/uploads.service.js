import { useMutation } from '@tanstack/react-query';
import partition from 'lodash/partition';

import { useLocalQuery } from './localQuery';
import { useAccount } from '../context/AccountContext';
import { discardUpload, listUploads, retryUpload } from '../sync/outboxReview';

export async function loadUploads({ store }) {
  const [refused, waiting] = partition(await listUploads(store), 'error_message');
  return { refused, waiting };
}

/** `data` is `{ refused, waiting }`, each a list of the records that are not uploaded. */
export const useUploads = () =>
  useLocalQuery({ key: ['uploads'], topics: ['outbox'], load: loadUploads });

export function useRetryUpload() {
  const { store } = useAccount();
  return useMutation({ mutationFn: (upload) => retryUpload(store, upload) });
}

export function useDiscardUpload() {
  const { store } = useAccount();
  return useMutation({ mutationFn: (upload) => discardUpload(store, upload) });
}
