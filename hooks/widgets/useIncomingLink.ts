import { useCallback, useEffect, useState } from 'react';
import { Linking } from 'react-native';

import { isAppLink } from '@/engine/widgets/links';

export interface IncomingLink {
  /** The newest link that has not been opened yet. */
  url: string | undefined;
  clear(): void;
}

/** Holds the link that launched the app, or that arrived while it ran, until a screen can open it. */
export function useIncomingLink(): IncomingLink {
  const [url, setUrl] = useState<string>();

  useEffect(() => {
    function acceptUrl(incomingUrl: string | null): void {
      if (incomingUrl && isAppLink(incomingUrl)) setUrl(incomingUrl);
    }
    async function readLaunchUrl(): Promise<void> {
      acceptUrl(await Linking.getInitialURL());
    }
    // If the launch link cannot be read, the app opens on Today, as it does for an unknown link.
    readLaunchUrl().catch(() => undefined);
    const subscription = Linking.addEventListener('url', (event) => acceptUrl(event.url));
    return () => subscription.remove();
  }, []);

  const clear = useCallback(() => setUrl(undefined), []);
  return { url, clear };
}
