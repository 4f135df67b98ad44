// The listing form's state. Every change is saved on the device, so a draft survives leaving and a restart.
import { useEffect, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useServices } from '../../hooks/useServices';
import { getAccountPrefix } from '../../store/accountStorage';
import { useAppSelector } from '../../store/hooks';
import { selectAccountId } from '../../store/session';
import { defineStoredValue } from '../../store/storedValue';
import type { ListingDraft } from './listingDraft';

/** `subjectId` is the pin of a new listing, or the listing being edited. */
export function useListingDraft(subjectId: string, initialDraft: ListingDraft) {
  const { storage } = useServices();
  const key = `${getAccountPrefix(useAppSelector(selectAccountId))}listingDrafts/${subjectId}`;
  const storedDraft = useMemo(() => defineStoredValue<ListingDraft>(key, 1), [key]);
  const [restoredDraft, setRestoredDraft] = useState(() => storedDraft.read(storage));
  const form = useForm({ defaultValues: restoredDraft ?? initialDraft });
  const { subscribe, reset } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, values }) => name && storedDraft.write(storage, values),
      }),
    [subscribe, storedDraft, storage],
  );

  const deleteDraft = () => storage.remove(key);

  function discardDraft() {
    reset(initialDraft);
    deleteDraft();
    setRestoredDraft(undefined);
  }

  return { form, isRestored: restoredDraft !== undefined, deleteDraft, discardDraft };
}
