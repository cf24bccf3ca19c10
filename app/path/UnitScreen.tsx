import type { ReactElement } from 'react';

import type { StackScreenProps } from '@/app/navigation/routes';
import { MissingUnitView } from '@/components/path/MissingUnitView';
import { UnitView } from '@/components/path/UnitView';
import { findUnit, PATH_UNITS } from '@/content/path';
import { findUnitProgress } from '@/engine/path/progress';
import { useDemonstration } from '@/hooks/path/useDemonstration';
import { usePathSummary } from '@/hooks/path/usePathSummary';

export function UnitScreen({ navigation, route }: StackScreenProps<'Unit'>): ReactElement {
  const { unitId } = route.params;
  const unit = findUnit(unitId);
  const nextUnit = findUnit(unitId + 1);
  const { progress } = usePathSummary();
  const { demonstration, toggleDemonstration, stopDemonstration } = useDemonstration();

  function openUnit(id: number): void {
    stopDemonstration();
    navigation.setParams({ unitId: id });
  }

  if (!unit) return <MissingUnitView onOpenPath={() => navigation.popTo('PathMap')} />;
  return (
    <UnitView
      key={unitId}
      unit={unit}
      unitCount={PATH_UNITS.length}
      unitProgress={findUnitProgress(progress, unitId)}
      demonstration={demonstration}
      onToggleDemonstration={toggleDemonstration}
      onTry={() => navigation.navigate('UnitPlayer', { unitId, stage: 'try' })}
      onPlayToPass={() => navigation.navigate('UnitPlayer', { unitId, stage: 'pass' })}
      onOpenNextUnit={nextUnit && (() => openUnit(nextUnit.id))}
      onBack={navigation.goBack}
    />
  );
}
