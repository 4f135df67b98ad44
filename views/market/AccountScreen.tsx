// The frame of a market screen that needs an account. A guest who arrives by link is asked to sign in.
import type { ReactNode } from 'react';
import { GuestState } from '../../components/GuestState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useAppSelector } from '../../store/hooks';
import { selectProfile } from '../../store/session';

interface AccountScreenProps {
  title: string;
  headerButtons?: ReactNode;
  children: ReactNode;
}

/** The query option that holds a request back until someone has signed in. */
export function useSkipForGuest(): { skip: boolean } {
  return { skip: !useAppSelector(selectProfile) };
}

export function AccountScreen({ title, headerButtons, children }: AccountScreenProps) {
  const isGuest = !useAppSelector(selectProfile);
  return (
    <Screen>
      <StackHeader title={title}>{!isGuest && headerButtons}</StackHeader>
      {isGuest ? (
        <GuestState
          title="Sign in to buy and sell"
          message="Your cart, orders and listings are kept with your account."
        />
      ) : (
        children
      )}
    </Screen>
  );
}
