import { createContext, use, useState, type ReactNode } from 'react';

import type { Services } from '../services/Services';
import { createStores, type Stores } from '../store/createStores';

const AppContext = createContext<{ services: Services; stores: Stores } | null>(null);

interface AppProviderProps {
  services: Services;
  children: ReactNode;
}

export function AppProvider({ services, children }: AppProviderProps) {
  const [value] = useState(() => ({ services, stores: createStores(services) }));
  return <AppContext value={value}>{children}</AppContext>;
}

function useAppContext() {
  const value = use(AppContext);
  if (!value) throw new Error('useAppContext requires an AppProvider ancestor.');
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useStores(): Stores {
  return useAppContext().stores;
}
