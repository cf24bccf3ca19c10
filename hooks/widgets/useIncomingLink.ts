import { useCallback, useEffect, useState } from 'react';
import { Linking } from 'react-native';

import { isAppLink } from '@/engine/widgets/links';
import type { ReportSink } from '@/types/reports';

export interface IncomingLink {
  /** The newest link that has not been opened yet. */
  url: string | undefined;
  clear(): void;
}

/** Holds the link that launched the app, or that arrived while it ran, until a screen can open it. */
export function useIncomingLink(reportSink: ReportSink): IncomingLink {
  const [url, setUrl] = useState<string>();

  useEffect(() => {
    function acceptUrl(incomingUrl: string | null): void {
      if (incomingUrl && isAppLink(incomingUrl)) setUrl(incomingUrl);
    }
    async function readLaunchUrl(): Promise<void> {
      acceptUrl(await Linking.getInitialURL());
    }
    readLaunchUrl().catch(() => reportSink.send({ area: 'widgets', code: 'launch_url_unreadable' }));
    const subscription = Linking.addEventListener('url', (event) => acceptUrl(event.url));
    return () => subscription.remove();
  }, [reportSink]);

  const clear = useCallback(() => setUrl(undefined), []);
  return { url, clear };
}
