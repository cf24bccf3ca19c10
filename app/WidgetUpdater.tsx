import { useWidgetSummary } from '@/hooks/widgets/useWidgetSummary';

/** A component of its own, so that a change of progress does not re-render the navigator. */
export function WidgetUpdater(): null {
  useWidgetSummary();
  return null;
}
