import type { Engine, Services } from '@portside/core';
import { createContext } from 'react';
import type { Views } from '../views';
import { useRequiredContext } from './use-required-context';

export const ServicesContext = createContext<Services | null>(null);
export const ViewsContext = createContext<Views | null>(null);
export const EngineContext = createContext<Engine | null>(null);
export const ResetContext = createContext<(() => Promise<void>) | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useViews(): Views {
  return useRequiredContext(ViewsContext, 'ViewsContext');
}

export function useEngine(): Engine {
  return useRequiredContext(EngineContext, 'EngineContext');
}

/** Returns the function that erases the app's own data and starts it again, at Onboarding. */
export function useResetAppData(): () => Promise<void> {
  return useRequiredContext(ResetContext, 'ResetContext');
}
