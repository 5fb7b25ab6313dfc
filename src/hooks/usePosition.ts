import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import type { PositionState } from '../types/position';

/** Re-renders only when the selected value changes, so select as little as the component shows. */
export function usePosition<Value>(selectValue: (state: PositionState) => Value): Value {
  return useStore(useServices().positionTracker.store, selectValue);
}
