import type { ImageSource } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useIsOnline } from '@/hooks/useSync';
import { settleRequest } from '@/services/apiError';
import { isUploadedSketch } from '@/utils/sketches';

interface SketchSource {
  /** Undefined after a load that failed. */
  source: ImageSource | undefined;
  onError(): void;
}

/**
 * Returns the image source of a sketch. expo-image bypasses the API client, so an expired access token is renewed
 * here, once. A load that still fails is repeated when the phone reconnects.
 */
export function useSketchSource(url: string): SketchSource {
  const { apiUrl, apiClient } = useServices();
  const isOnline = useIsOnline();
  const getAccessToken = () => apiClient.getTokens()?.accessToken;
  const [attempt, setAttempt] = useState({ accessToken: getAccessToken(), isRetry: false, hasFailed: false });
  const { accessToken, isRetry, hasFailed } = attempt;
  const shouldRetry = hasFailed && !isRetry && isOnline && isUploadedSketch(url);

  useEffect(() => {
    if (!shouldRetry) return;
    // The client renews an expired token for this request and leaves a valid one alone, whatever the response is.
    void settleRequest(apiClient.get('/me')).then(() =>
      setAttempt({ accessToken: apiClient.getTokens()?.accessToken, isRetry: true, hasFailed: false }),
    );
  }, [shouldRetry, apiClient]);

  if (!isOnline && isRetry) setAttempt({ ...attempt, isRetry: false });

  const source = useMemo(
    () =>
      isUploadedSketch(url)
        ? { uri: `${apiUrl}${url}`, cacheKey: url, headers: { Authorization: `Bearer ${accessToken}` } }
        : { uri: url },
    [apiUrl, url, accessToken],
  );
  return {
    source: hasFailed ? undefined : source,
    onError: () => setAttempt((current) => ({ ...current, hasFailed: true })),
  };
}
