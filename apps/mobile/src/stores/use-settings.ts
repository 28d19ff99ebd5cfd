import type { Settings } from '@portside/core';
import { useStore } from 'zustand';
import { useEngine } from './contexts';

export function useSettings(): Settings {
  return useStore(useEngine().settings.store);
}
