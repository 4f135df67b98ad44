// Loads an order and, while it is unpaid, polls it, because payment happens outside the app.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { ALWAYS_REFETCH, invalidateTags } from '../../api/cache';
import { generatedApi, useGetOrderQuery } from '../../api/generated';
import { useSkipForGuest } from '../../components/AccountScreen';
import { useAppDispatch } from '../../store/hooks';
import { syncCollection } from '../../store/sync/connectCollection';

const POLLING_INTERVAL_MS = 3_000;

export function useOrder(orderId: string) {
  const dispatch = useAppDispatch();
  const status = generatedApi.endpoints.getOrder.useQueryState({ orderId }).currentData?.status;
  const pollingInterval = useIsFocused() && status === 'pending_payment' ? POLLING_INTERVAL_MS : 0;
  const previousStatus = useRef(status);

  // A change of status moves stock, in the cart, the listings and the seller's collection.
  useEffect(() => {
    if (previousStatus.current && previousStatus.current !== status) {
      dispatch(invalidateTags(['market']));
      void dispatch(syncCollection());
    }
    previousStatus.current = status;
  }, [status, dispatch]);

  return useGetOrderQuery({ orderId }, { ...ALWAYS_REFETCH, ...useSkipForGuest(), pollingInterval });
}
