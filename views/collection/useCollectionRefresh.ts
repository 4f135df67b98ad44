// Pull to refresh for the collection's lists.
import { useAppDispatch } from '../../store/hooks';
import { syncCollection } from '../../store/sync/connectCollection';

export function useCollectionRefresh(): () => Promise<boolean> {
  const dispatch = useAppDispatch();
  return () => dispatch(syncCollection());
}
