import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useContent } from '../context/ContentContext';
import { useServices } from '../context/ServicesContext';
import {
  classifyUploadError,
  fetchPlantMatches,
  type UploadFailure,
} from '../services/api/plantMatches';
import {
  MAX_PHOTO_COUNT,
  type PlantCandidate,
  selectCandidates,
} from '../services/identify/plantCandidates';
import type { PhotoPicker, PickedPhoto } from '../types/adapters';

export type PhotoSource = Parameters<PhotoPicker['pickPhotos']>[0];

export interface PlantMatching {
  photos: PickedPhoto[];
  /** Null until the server has answered for the current `photos`. */
  candidates: PlantCandidate[] | null;
  isPicking: boolean;
  isUploading: boolean;
  /** The source that the picker could not open. */
  failedSource: PhotoSource | null;
  uploadFailure: UploadFailure | null;
  addPhotos(source: PhotoSource): void;
  removePhoto(index: number): void;
  uploadPhotos(): void;
  clearCandidates(): void;
}

export function usePlantMatching(): PlantMatching {
  const { adapters, httpClient } = useServices();
  const { speciesById } = useContent();
  const [photos, setPhotos] = useState<PickedPhoto[]>([]);
  const upload = useMutation({ mutationFn: () => fetchPlantMatches(httpClient, photos) });
  const picker = useMutation({
    mutationFn: (source: PhotoSource) =>
      adapters.photoPicker.pickPhotos(source, MAX_PHOTO_COUNT - photos.length),
    onSuccess: newPhotos => setPhotos(current => [...current, ...newPhotos]),
  });

  return {
    photos,
    candidates: upload.isSuccess ? selectCandidates(upload.data, speciesById) : null,
    isPicking: picker.isPending,
    isUploading: upload.isPending,
    failedSource: picker.isError ? picker.variables : null,
    uploadFailure: upload.isError ? classifyUploadError(upload.error) : null,
    addPhotos(source) {
      upload.reset();
      picker.mutate(source);
    },
    removePhoto(removedIndex) {
      upload.reset();
      setPhotos(photos.filter((_, index) => index !== removedIndex));
    },
    uploadPhotos() {
      picker.reset();
      upload.mutate();
    },
    clearCandidates: upload.reset,
  };
}
