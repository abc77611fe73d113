import type { FileImportContext } from '../stage';
import { writeContourTileset } from './contourTileset';
import { writeTerrainTileset } from './terrainTileset';

export const ELEVATION_TASKS = { terrain: writeTerrainTileset, contours: writeContourTileset };

export type TaskName = keyof typeof ELEVATION_TASKS;

export interface TaskRequest extends Omit<FileImportContext, 'progress'> {
  taskName: TaskName;
}

export interface TaskMessage {
  kind: 'status' | 'summary' | 'operatorError';
  text: string;
}
