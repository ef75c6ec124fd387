import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Actions, AppStores } from '@/stores/initializeStores';
import type { ModalState } from '@/stores/modalStore';
import type { MotionState } from '@/stores/motionStore';
import type { QueryState } from '@/stores/queryStore';
import type { SnackbarState } from '@/stores/snackbarStore';

export const StoresContext = createContext<AppStores | null>(null);

export function useStores(): AppStores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores requires a StoresContext provider');
  return stores;
}

export function useActions(): Actions {
  return useStores().actions;
}

export function useQueryStore<T>(selector: (state: QueryState) => T): T {
  return useStore(useStores().queryStore, selector);
}

export function useModalStore<T>(selector: (state: ModalState) => T): T {
  return useStore(useStores().modalStore, selector);
}

export function useSnackbarStore<T>(selector: (state: SnackbarState) => T): T {
  return useStore(useStores().snackbarStore, selector);
}

export function useMotionStore<T>(selector: (state: MotionState) => T): T {
  return useStore(useStores().motionStore, selector);
}

export function useToday(): QueryState['today'] {
  return useQueryStore((state) => state.today);
}
