import { useQuery } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';
import { useMemo, useState } from 'react';

import { authorizationHeader } from '../api/backend';
import { mediaUri } from '../api/mediaRequest';
import { useServices } from '../services';

interface PhotoSource {
  source: ImageSource | null;
  /** A failure is forgotten when a fresh token comes, since the old one may have caused it. */
  hasFailed: boolean;
  onError: () => void;
  tryAgain: () => void;
}

/**
 * What expo-image needs to show a media path. The photo is cached under its path, so it outlives
 * the token, and shows offline even when no token can be had.
 */
export function usePhotoSource(path: string): PhotoSource {
  const { backend, webUrl } = useServices();
  const {
    data: headers,
    isPending,
    refetch,
  } = useQuery({
    queryKey: ['authorizationHeader'],
    queryFn: () => authorizationHeader(backend),
  });
  const source = useMemo(
    () => (isPending ? null : { uri: mediaUri({ webUrl }, path), headers, cacheKey: path }),
    [isPending, webUrl, path, headers],
  );
  const [failedSource, setFailedSource] = useState<ImageSource | null>();
  return {
    source,
    hasFailed: failedSource === source,
    onError: () => setFailedSource(source),
    tryAgain() {
      setFailedSource(undefined);
      void refetch();
    },
  };
}
