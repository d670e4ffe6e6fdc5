import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useSession } from '@/context/services';
import { importPhoto, type PhotoSource } from '@/services/scan/import-photo';

export type LabelScan = ReturnType<typeof useLabelScan>;

/** Stores a photo and passes it to `readPhoto`. Leaving the screen aborts the request. */
export function useLabelScan(
  readPhoto: (photoId: string, signal: AbortSignal) => Promise<void>,
  initialPhotoId: string | null = null,
) {
  const { journal } = useSession();
  const [photoId, setPhotoId] = useState(initialPhotoId);
  const photoImport = useMutation({
    mutationFn: (getPhotoUri: PhotoSource) => importPhoto(journal, getPhotoUri),
    onSuccess: (importedId) => setPhotoId(importedId),
  });
  const request = useQuery({
    queryKey: ['labelScan', photoId],
    queryFn: photoId ? ({ signal }) => readPhoto(photoId, signal).then(() => null) : skipToken,
    // A scan can cost quota, so only the user repeats it.
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
    gcTime: 0,
  });

  return {
    photoId,
    isImporting: photoImport.isPending,
    error: photoImport.error ?? request.error,
    scanPhoto: (getPhotoUri: PhotoSource) => photoImport.mutate(getPhotoUri),
    retryScan: () => void request.refetch(),
    retakePhoto: () => {
      photoImport.reset();
      setPhotoId(null);
    },
  };
}
