import { useInput } from '@/context/InputContext';
import { useSettings } from '@/context/SettingsContext';

interface CalibrationOffer {
  /** True until the current input has been calibrated or the offer declined for it. */
  isOffered: boolean;
  declineOffer(): void;
}

export function useCalibrationOffer(): CalibrationOffer {
  const { inputId, profile } = useInput();
  const { updateInputProfile } = useSettings();
  return {
    isOffered: profile.latencyMs === undefined && !profile.isCalibrationDeclined,
    declineOffer: () => updateInputProfile(inputId, { isCalibrationDeclined: true }),
  };
}
