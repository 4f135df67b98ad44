// Sends a guest's write action through sign-in, and runs it once the account is ready.
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { RequireAccountContext } from '../hooks/useRequireAccount';
import { useAppSelector } from '../store/hooks';
import { selectAccountId } from '../store/session';

export function AccountGate({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const hasAccount = useAppSelector(selectAccountId) !== null;
  const pendingAction = useRef<(() => void) | null>(null);

  const requireAccount = useCallback(
    (action: () => void) => {
      if (hasAccount) return action();
      pendingAction.current = action;
      navigation.navigate('Auth');
    },
    [hasAccount, navigation],
  );

  // The sign-in flow leaves the stack either because the account is ready or because the guest closed it.
  useEffect(
    () =>
      navigation.addListener('state', () => {
        if (navigation.getState()?.routes.some((route) => route.name === 'Auth')) return;
        const action = pendingAction.current;
        pendingAction.current = null;
        if (hasAccount) action?.();
      }),
    [hasAccount, navigation],
  );

  return <RequireAccountContext value={requireAccount}>{children}</RequireAccountContext>;
}
