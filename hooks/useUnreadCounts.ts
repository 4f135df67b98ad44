// The numbers on the Community tab and on its header's buttons.
import { useCountUnreadActivityQuery, useCountUnreadMessagesQuery } from '../api/generated';
import { useAppSelector } from '../store/hooks';
import { selectAccountId } from '../store/session';

export function useUnreadMessageCount(): number {
  const skip = useAppSelector(selectAccountId) === null;
  return useCountUnreadMessagesQuery(undefined, { skip }).currentData?.count ?? 0;
}

export function useUnreadActivityCount(): number {
  const skip = useAppSelector(selectAccountId) === null;
  return useCountUnreadActivityQuery(undefined, { skip }).currentData?.count ?? 0;
}
