// Wraps a write action: a collector's runs at once, and a guest's runs after they sign in.
import { createContext, useContext } from 'react';

type RequireAccount = (action: () => void) => void;

export const RequireAccountContext = createContext<RequireAccount | null>(null);

export function useRequireAccount(): RequireAccount {
  const requireAccount = useContext(RequireAccountContext);
  if (!requireAccount) throw new Error('useRequireAccount was called outside AccountGate.');
  return requireAccount;
}
