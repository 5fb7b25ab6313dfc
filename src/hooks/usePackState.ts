import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import type { PackState } from '../types/pack';

export function usePackState<Value>(selectValue: (state: PackState) => Value): Value {
  return useStore(useServices().packManager.store, selectValue);
}
