// The frame of a screen that needs an account. A guest who arrives by link is asked to sign in.
import type { ComponentProps, ReactNode } from 'react';
import { useAppSelector } from '../store/hooks';
import { selectProfile } from '../store/session';
import { GuestState } from './GuestState';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';
import { StackHeader } from './StackHeader';

export interface AccountScreenProps {
  title: string;
  headerButtons?: ReactNode;
  guestState?: ComponentProps<typeof GuestState>;
  children: ReactNode;
}

const MARKET_GUEST_STATE = {
  title: 'Sign in to buy and sell',
  message: 'Your cart, orders and listings are kept with your account.',
};

/** The query option that holds a request back until someone has signed in. */
export function useSkipForGuest(): { skip: boolean } {
  return { skip: !useAppSelector(selectProfile) };
}

export function AccountScreen({
  title,
  headerButtons,
  guestState = MARKET_GUEST_STATE,
  children,
}: AccountScreenProps) {
  const isGuest = !useAppSelector(selectProfile);
  return (
    <Screen>
      <StackHeader title={title}>{!isGuest && headerButtons}</StackHeader>
      {isGuest ? (
        <ScrollBody isFullBleed>
          <GuestState {...guestState} />
        </ScrollBody>
      ) : (
        children
      )}
    </Screen>
  );
}
