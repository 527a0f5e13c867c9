import { useQuery } from '@tanstack/react-query';

import { useDevice } from '../context/RuntimeContext';

export function useMapHtml() {
  const { mapPage } = useDevice();
  return useQuery({
    queryKey: ['local', 'mapHtml'],
    queryFn: mapPage.loadHtml,
    staleTime: Infinity,
  });
}
