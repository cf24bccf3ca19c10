import { useEffect, useRef } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';

/** Tells the user of the first audio failure since launch. Mount it once, at the root. */
export function useAudioFailureNotice(): void {
  const { audioOutput, reportSink } = useServices();
  const { showToast } = useToast();
  const hasFailedRef = useRef(false);

  useEffect(
    () =>
      audioOutput.onFailure(() => {
        if (hasFailedRef.current) return;
        hasFailedRef.current = true;
        showToast('Sound could not be played. Your playing is still marked.', 'error');
        reportSink.send({ area: 'audio', code: 'playback_failed' });
      }),
    [audioOutput, reportSink, showToast],
  );
}
