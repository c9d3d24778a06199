import { useStore } from 'zustand';
import { AccountScopeContext, type AccountScope } from '../stores/accountScope.ts';
import { AppScopeContext, type AppScope } from '../stores/appScope.ts';
import type { SessionState } from '../stores/sessionStore.ts';
import { useRequiredContext } from './useRequiredContext.ts';

export function useAppScope(): AppScope {
  return useRequiredContext(AppScopeContext, 'App');
}

export function useAccountScope(): AccountScope {
  return useRequiredContext(AccountScopeContext, 'AccountProvider');
}

export function useSessionStore<Value>(selector: (state: SessionState) => Value): Value {
  return useStore(useAppScope().sessionStore, selector);
}
