import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLayout } from '@/components/ui/useLayout';
import { findMeterIndex, formatGrouping, getSubdivisions, METER_OPTIONS } from '@/engine/metronome/meters';
import { canSwing, changeMeter, SWING_OPTIONS_PCT } from '@/engine/metronome/settings';
import { formatMeter } from '@/engine/score/meter';
import type { MetronomeSettings } from '@/types/metronome';

import { MeterGrid } from './MeterGrid';
import { SettingRow, StepperRow } from './SettingRows';

interface RhythmRowsProps {
  settings: MetronomeSettings;
  onChange(settings: MetronomeSettings): void;
}

export function RhythmRows({ settings, onChange }: RhythmRowsProps): ReactElement {
  const { isTablet } = useLayout();
  const { meter, beatGroups, subdivision, swingPct } = settings;
  const meterIndex = findMeterIndex(meter);
  const { groupings } = METER_OPTIONS[meterIndex];
  const swingIndex = Math.max(0, SWING_OPTIONS_PCT.indexOf(swingPct));
  const subdivisions = getSubdivisions(beatGroups);
  const swingSubdivisions = subdivisions.filter((value) => canSwing({ ...settings, subdivision: value }));
  const isSwingAvailable = canSwing(settings);

  function selectMeter(index: number): void {
    const option = METER_OPTIONS[index];
    onChange(changeMeter(settings, option.meter, option.groupings[0]));
  }

  return (
    <>
      {isTablet ? (
        <MeterGrid selectedIndex={meterIndex} onSelect={selectMeter} />
      ) : (
        <StepperRow
          title="Meter"
          hasDivider={false}
          value={meterIndex}
          valueText={formatMeter(meter)}
          minimum={0}
          maximum={METER_OPTIONS.length - 1}
          onChange={selectMeter}
        />
      )}
      {groupings.length > 1 && (
        <StepperRow
          title="Grouping"
          hasArrows
          value={groupings.map(formatGrouping).indexOf(formatGrouping(beatGroups))}
          valueText={formatGrouping(beatGroups)}
          minimum={0}
          maximum={groupings.length - 1}
          onChange={(index) => onChange(changeMeter(settings, meter, groupings[index]))}
        />
      )}
      <SettingRow
        title="Subdivision"
        subtitle="Clicks in each beat"
        trailing={
          <SegmentedControl
            label="Subdivision"
            options={subdivisions.map((value) => ({ value, label: String(value) }))}
            value={subdivision}
            onChange={(value) => onChange({ ...settings, subdivision: value })}
          />
        }
      />
      <StepperRow
        title="Swing"
        subtitle={isSwingAvailable ? undefined : `Needs subdivision ${swingSubdivisions.join(' or ')}`}
        isDisabled={!isSwingAvailable}
        value={swingIndex}
        valueText={isSwingAvailable && swingIndex > 0 ? `${swingPct}%` : 'Off'}
        minimum={0}
        maximum={SWING_OPTIONS_PCT.length - 1}
        onChange={(index) => onChange({ ...settings, swingPct: SWING_OPTIONS_PCT[index] })}
      />
    </>
  );
}
