import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useThumbnailSource } from '../../hooks/useMedia';
import { useTheme } from '../../hooks/useTheme';
import { getBackoffDelayMs } from '../../utils/timing';

const RETRY_DELAYS = { initialDelayMs: 2000, maxDelayMs: 60_000 };

function RetryingImage({ source, style }) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [{ status, retryCount }, setAttempt] = useState({ status: 'loading', retryCount: 0 });

  useEffect(() => {
    if (status !== 'failed' || !isOnline) return undefined;
    const timeoutId = setTimeout(
      () => setAttempt({ status: 'loading', retryCount: retryCount + 1 }),
      getBackoffDelayMs({ ...RETRY_DELAYS, retryCount }),
    );
    return () => clearTimeout(timeoutId);
  }, [status, retryCount, isOnline]);

  return (
    <Image
      key={retryCount}
      source={source}
      // The disk cache would outlive the user's access to the file.
      cachePolicy="memory"
      accessibilityLabel=""
      onLoad={() => setAttempt({ status: 'loaded', retryCount })}
      onError={() => setAttempt({ status: 'failed', retryCount })}
      style={[
        StyleSheet.absoluteFill,
        status === 'loaded' && { backgroundColor: colors.imageBackground },
        style,
      ]}
    />
  );
}

/** Fills its parent with the thumbnail of a file reference. It is transparent until loaded, and retries a failure. */
export default function ThumbnailImage({ file, style }) {
  const source = useThumbnailSource(file);
  return source && <RetryingImage key={source.uri} source={source} style={style} />;
}
