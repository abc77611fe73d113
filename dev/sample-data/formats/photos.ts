import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { range } from 'es-toolkit';
import sharp from 'sharp';

import { createNoise } from '../noise';
import { type PointKm, toSamplePosition } from '../sampleArea';

const WIDTH_PX = 1200;
const HEIGHT_PX = 800;
const OUTLINE_STEP_PX = 6;
const PINE_SPACING_PX = 38;

interface Scene {
  fileName: string;
  point: PointKm;
  skyColors: [top: string, horizon: string];
  /** Farthest first. */
  ridgeColors: string[];
}

const SCENES: Scene[] = [
  {
    fileName: 'dawn.jpg',
    point: [9.2, 8.25],
    skyColors: ['#E89B76', '#FCE9C6'],
    ridgeColors: ['#D99C8B', '#A9737A', '#6B4F66', '#2F2B45'],
  },
  {
    fileName: 'noon.jpg',
    point: [9.2, 8.25],
    skyColors: ['#6FA9D6', '#E8F2F3'],
    ridgeColors: ['#A9C4D6', '#779FAE', '#46746F', '#1E3F36'],
  },
  {
    fileName: 'dusk.jpg',
    point: [9.2, 8.25],
    skyColors: ['#2C3566', '#E6A587'],
    ridgeColors: ['#8C749A', '#5D5583', '#383963', '#181C36'],
  },
];

/** A ridge across the picture. The foreground one, with `hasPines`, is lined with trees. */
function drawRidge(name: string, baselinePx: number, hasPines: boolean): string {
  const getNoise = createNoise(name, WIDTH_PX * 0.7, 5);
  const getPineNoise = createNoise(`${name} pines`, PINE_SPACING_PX, 1);
  const getY = (x: number): number =>
    baselinePx + getNoise([x, 0]) * (HEIGHT_PX - baselinePx) * 0.25;
  const outline = range(0, WIDTH_PX + 1, OUTLINE_STEP_PX).map((x) => `L${x} ${getY(x)}`);
  const pines = (hasPines ? range(0, WIDTH_PX, PINE_SPACING_PX) : []).map(
    (x) =>
      `<path transform="translate(${x} ${getY(x)}) scale(${1.1 + getPineNoise([x, 0])})" d="M0 -90l11 32h-5l13 32h-6l15 40h-56l15 -40h-6l13 -32h-5Z"/>`,
  );
  return `<path d="M0 ${HEIGHT_PX}${outline.join('')}V${HEIGHT_PX}Z"/>${pines.join('')}`;
}

function drawScene({ fileName, skyColors, ridgeColors }: Scene): string {
  const ridges = ridgeColors.map((color, index) => {
    const baselinePx = HEIGHT_PX * (0.42 + index * 0.16);
    const isForeground = index === ridgeColors.length - 1;
    return `<g fill="${color}">${drawRidge(`${fileName} ${index}`, baselinePx, isForeground)}</g>`;
  });
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH_PX}" height="${HEIGHT_PX}">
      <linearGradient id="sky" x2="0" y2="0.5">
        <stop stop-color="${skyColors[0]}"/><stop offset="1" stop-color="${skyColors[1]}"/>
      </linearGradient>
      <rect width="100%" height="100%" fill="url(#sky)"/>
      <circle cx="70%" cy="28%" r="52" fill="#FFF7E6"/>
      ${ridges.join('')}
    </svg>`.trim();
}

/** Writes the drawn landscapes that `encodePhotoCsv` lists. They lie along Mount Kestrel Trail. */
export async function writePhotoFiles(outputDirectory: string): Promise<void> {
  for (const scene of SCENES) {
    const image = await sharp(Buffer.from(drawScene(scene)))
      .jpeg({ quality: 95 })
      .toBuffer();
    await writeFile(path.join(outputDirectory, scene.fileName), image);
  }
}

export function encodePhotoCsv(): string {
  const rows = SCENES.map(({ fileName, point }) =>
    [fileName, ...toSamplePosition(point), 'Sample illustration', 'CC0 1.0'].join(','),
  );
  return ['file,lon,lat,credit,license', ...rows].join('\n');
}
