import {
  type IdentifyRequest,
  type IdentifyResponse,
  identifyResponseSchema,
} from '@lodgepole/core/api/ai';
import type { LatLon } from '@lodgepole/core/geo/coordinates';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getQueryClient } from '../api/queryClient';
import { getAppDatabase } from '../database/appDatabase';
import type { PickedPhoto } from '../platform/camera';
import { type Services, useServices } from '../services';
import { showToast } from '../toast/toastStore';
import { requestAi } from './requestAi';

const QUERY_KEY = ['identifications'];

export interface Identification {
  id: string;
  createdAtMs: number;
  result: IdentifyResponse;
}

function getPhotoPath(id: string): string {
  return `identifications/${id}.jpg`;
}

export function getIdentificationPhotoUri({ files }: Services, id: string): string {
  return files.getUri(getPhotoPath(id));
}

/** Newest first. */
export function readIdentifications(services: Services): Identification[] {
  const rows = getAppDatabase(services).selectRows<{
    id: string;
    createdAtMs: number;
    resultJson: string;
  }>(
    `SELECT id, created_at_ms AS createdAtMs, result_json AS resultJson
     FROM identifications
     ORDER BY rowid DESC`,
  );
  return rows.map(({ resultJson, ...row }) => ({
    ...row,
    result: identifyResponseSchema.parse(JSON.parse(resultJson)),
  }));
}

export function useIdentifications(): UseQueryResult<Identification[]> {
  const services = useServices();
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => readIdentifications(services) });
}

async function storeIdentification(
  services: Services,
  { id, createdAtMs, result }: Identification,
  photo: PickedPhoto,
): Promise<void> {
  const bytes = Uint8Array.from(atob(photo.base64), (character) => character.charCodeAt(0));
  try {
    await services.files.writeFile(getPhotoPath(id), bytes);
    getAppDatabase(services).execute(
      'INSERT INTO identifications (id, created_at_ms, result_json) VALUES (?, ?, ?)',
      [id, createdAtMs, JSON.stringify(result)],
    );
  } catch (error) {
    console.warn(`Write of identification ${id} failed`, error);
    showToast(services, 'Couldn’t save this find. Your phone may be out of storage.', 'error');
    await services.files.deleteFile(getPhotoPath(id));
  }
  await getQueryClient(services).invalidateQueries({ queryKey: QUERY_KEY });
}

/** Stores the result with its photo. When the request fails, it rejects and stores nothing. */
export async function identifyPhoto(
  services: Services,
  photo: PickedPhoto,
  position: LatLon | null,
): Promise<Identification> {
  const request: IdentifyRequest = {
    photoBase64: photo.base64,
    lat: position?.lat,
    lon: position?.lon,
  };
  const result = await requestAi(services, 'identify', request, identifyResponseSchema);
  const identification = {
    id: services.system.createUuid(),
    createdAtMs: services.clock.getNowMs(),
    result,
  };
  await storeIdentification(services, identification, photo);
  return identification;
}

/** The photo goes first, so that a failure never leaves a file that no row lists. */
export async function deleteIdentification(services: Services, id: string): Promise<void> {
  try {
    await services.files.deleteFile(getPhotoPath(id));
    getAppDatabase(services).execute('DELETE FROM identifications WHERE id = ?', [id]);
    showToast(services, 'Find deleted');
  } catch (error) {
    console.warn(`Deletion of identification ${id} failed`, error);
    showToast(services, 'Couldn’t delete this find. Try again.', 'error');
  }
  await getQueryClient(services).invalidateQueries({ queryKey: QUERY_KEY });
}

export function useHasIdentifications(): boolean {
  const { data: identifications = [] } = useIdentifications();
  return identifications.length > 0;
}
