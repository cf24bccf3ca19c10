import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import type { InputChoice, InputProblem } from '@/types/inputChoice';

const PROBLEM_TEXTS: Record<InputProblem['kind'], { title: string; message: string }> = {
  denied: {
    title: 'Bluetooth was not allowed',
    message: 'Clefstep needs Bluetooth only to find and hear your keyboard. A USB cable works without it.',
  },
  blocked: {
    title: 'Bluetooth is blocked for Clefstep',
    message:
      'To use a wireless keyboard, allow Bluetooth for Clefstep in your device’s settings. A USB cable works without it.',
  },
  powered_off: {
    title: 'Bluetooth is off',
    message: 'Turn Bluetooth on in your device’s settings, then try again.',
  },
  location_off: {
    title: 'Location is off',
    message:
      'This version of Android finds Bluetooth keyboards only while Location is on. Clefstep never reads where you are.',
  },
  unsupported: {
    title: 'Bluetooth is not available',
    message: 'This device cannot connect to Bluetooth keyboards. Use a USB cable, or the on-screen keys.',
  },
  none_found: {
    title: 'No keyboards found',
    message:
      'Switch on Bluetooth MIDI on your keyboard, keep it close by and disconnect it from any other app.',
  },
  connection_failed: {
    title: 'The keyboard did not connect',
    message:
      'Check that it is switched on and that no other app is using it. If you are asked to pair, accept.',
  },
};

export function InputProblemDialog({ choice }: { choice: InputChoice }): ReactElement | null {
  const { problem } = choice;
  if (!problem) return null;
  const handleRetry =
    problem.kind === 'connection_failed' ? () => choice.onSelectDevice(problem.deviceId) : choice.onScan;
  return (
    <Dialog
      isVisible
      icon={problem.kind === 'connection_failed' ? 'keyboard' : 'bluetooth'}
      {...PROBLEM_TEXTS[problem.kind]}
      onClose={choice.onDismissProblem}
      actions={
        <>
          <Button label="Close" variant="text" onPress={choice.onDismissProblem} />
          <Button label="Use on-screen keys" variant="secondary" onPress={choice.onSelectScreenKeys} />
          {problem.kind === 'blocked' && (
            <Button label="Open settings" onPress={choice.onOpenSystemSettings} />
          )}
          {problem.kind !== 'blocked' && problem.kind !== 'unsupported' && (
            <Button label="Try again" onPress={handleRetry} />
          )}
        </>
      }
    />
  );
}
