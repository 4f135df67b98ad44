// Adds, uploads, reorders and removes the photos of a listing draft.
import { useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { getErrorMessage } from '../../api/errors';
import { LIMITS } from '../../api/generatedLimits';
import { useUploadPhotoMutation } from '../../api/uploads';
import { usePhotoPicker, type PhotoSource } from '../../hooks/usePhotoPicker';
import { useToast } from '../../hooks/useToast';
import { validatePhotos, type DraftPhoto, type ListingDraft } from './listingDraft';

export function useDraftPhotos({ control, getValues }: UseFormReturn<ListingDraft>) {
  const { showToast } = useToast();
  const pickPhotos = usePhotoPicker();
  const [requestUpload] = useUploadPhotoMutation();
  // The uploaded fraction of each photo whose upload is running.
  const [progressByUri, setProgressByUri] = useState<Record<string, number | undefined>>({});
  const { field, fieldState } = useController({
    control,
    name: 'photos',
    rules: { validate: validatePhotos },
  });

  // Uploads finish after later renders, so each change starts from the form's current value.
  const changePhotos = (change: (photos: DraftPhoto[]) => DraftPhoto[]) =>
    field.onChange(change(getValues('photos')));

  async function uploadPhoto(uri: string) {
    const setProgress = (fraction?: number) => setProgressByUri((others) => ({ ...others, [uri]: fraction }));
    setProgress(0);
    try {
      const { url } = await requestUpload({ uri, onProgress: setProgress }).unwrap();
      changePhotos((photos) => photos.map((photo) => (photo.uri === uri ? { uri, url } : photo)));
    } catch (error) {
      showToast({ message: getErrorMessage(error), isError: true });
    } finally {
      setProgress(undefined);
    }
  }

  async function addPhotos(source: PhotoSource) {
    const freeCount = LIMITS.listingPhotoCount - field.value.length;
    const uris = (await pickPhotos(source, freeCount)).slice(0, freeCount).map((photo) => photo.uri);
    changePhotos((photos) => [...photos, ...uris.map((uri) => ({ uri, url: null }))]);
    await Promise.all(uris.map(uploadPhoto));
  }

  function movePhoto(uri: string, toIndex: number) {
    changePhotos((photos) => {
      const others = photos.filter((photo) => photo.uri !== uri);
      return [
        ...others.slice(0, toIndex),
        ...photos.filter((photo) => photo.uri === uri),
        ...others.slice(toIndex),
      ];
    });
  }

  return {
    photos: field.value,
    error: fieldState.error?.message,
    progressByUri,
    addPhotos,
    uploadPhoto,
    movePhoto,
    removePhoto: (uri: string) => changePhotos((photos) => photos.filter((photo) => photo.uri !== uri)),
  };
}
