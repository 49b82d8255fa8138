import type {DrillState} from '../../../domain/drill/drillRun';
import {useServices} from '../../../services/ServicesContext';
import {useComputed} from '../../common/useComputed';

/** Selects a value from the current drill. The calling observer renders only when that value changes. */
export function useDrillValue<Value>(selectValue: (state: DrillState) => Value): Value {
  const {drillStore} = useServices();
  return useComputed(() => selectValue(drillStore.state));
}
