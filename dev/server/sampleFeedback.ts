import { randomUUID } from 'node:crypto';

import type { ReportDraft } from '@lodgepole/core/api/reportRequest';
import { MS_PER_HOUR } from '@lodgepole/core/units/time';
import type { Catalog } from '@lodgepole/server/catalog/catalog';
import type { Database } from '@lodgepole/server/database/connection';
import type { ServerDependencies } from '@lodgepole/server/dependencies';
import { upsertRating } from '@lodgepole/server/ratings/queries';
import { insertReport } from '@lodgepole/server/reports/queries';
import { sql } from 'kysely';

import { SAMPLE_CREDIT } from '../sample-data/generateSampleData';

/** Its version digit is 0, so no random UUID starts with it. */
const SEED_INSTALL_ID_PREFIX = '5eed0000-0000-0000-0000-';

interface TrailFeedback {
  stars: number[];
  reports: (ReportDraft & { ageHours: number })[];
}

const FEEDBACK_BY_TRAIL_NAME: Record<string, TrailFeedback> = {
  'Mount Kestrel Trail': {
    stars: [5, 5, 5, 4, 5, 5, 5, 4, 5, 5, 5, 5],
    reports: [
      {
        ageHours: 5,
        tags: ['snow', 'ice'],
        note: 'Firm snow on the last switchbacks. Microspikes help before 10 am.',
      },
      { ageHours: 52, tags: ['blowdown'], note: 'Two trees down, both easy to step over.' },
      { ageHours: 125, tags: ['bugs'], note: '' },
      { ageHours: 220, tags: ['snow'], note: 'Knee-deep on the summit ridge by afternoon.' },
    ],
  },
  'Mirror Lake Trail': {
    stars: [5, 4, 5, 5, 4, 5, 4],
    reports: [
      { ageHours: 27, tags: ['mud', 'bugs'], note: 'Soft near the outlet. Bring repellent.' },
    ],
  },
  'Kestrel River Trail': {
    stars: [4, 3, 4],
    reports: [{ ageHours: 9, tags: ['flooded'], note: 'Ankle-deep water at the big bend.' }],
  },
  'Osprey Lake Loop': { stars: [4, 5, 4, 4, 5], reports: [] },
};

function getSeedInstallId(index: number): string {
  return `${SEED_INSTALL_ID_PREFIX}${String(index).padStart(12, '0')}`;
}

async function findTrailId(
  database: Database,
  catalog: Catalog,
  name: string,
): Promise<string | undefined> {
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM ${catalog.getTable('trails')} WHERE name = ${name}
  `.execute(database);
  return rows[0]?.id;
}

async function insertFeedback(
  database: Database,
  trailId: string,
  feedback: TrailFeedback,
  now: Date,
): Promise<void> {
  for (const [index, stars] of feedback.stars.entries()) {
    await upsertRating(database, getSeedInstallId(index), {
      trailId,
      stars,
      createdAt: now.toISOString(),
    });
  }
  for (const [index, { ageHours, ...draft }] of feedback.reports.entries()) {
    await insertReport(database, {
      ...draft,
      id: randomUUID(),
      trailId,
      installId: getSeedInstallId(index),
      observedAt: new Date(now.getTime() - ageHours * MS_PER_HOUR),
      receivedAt: now,
    });
  }
}

/** Deletes the seeded reports and ratings, and seeds fresh ones if the live catalog is the sample. */
export async function resetSampleFeedback({
  database,
  catalogs,
  getNow,
}: ServerDependencies): Promise<void> {
  const isSeeded = sql`starts_with(install_id::text, ${SEED_INSTALL_ID_PREFIX})`;
  await sql`DELETE FROM reports WHERE ${isSeeded}`.execute(database);
  await sql`DELETE FROM ratings WHERE ${isSeeded}`.execute(database);

  const catalog = await catalogs.getLive();
  if (!catalog.credits.every(({ credit }) => credit === SAMPLE_CREDIT)) return;
  for (const [trailName, feedback] of Object.entries(FEEDBACK_BY_TRAIL_NAME)) {
    const trailId = await findTrailId(database, catalog, trailName);
    if (trailId !== undefined) await insertFeedback(database, trailId, feedback, getNow());
  }
}
