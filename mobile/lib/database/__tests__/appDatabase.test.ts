import { openNodeDatabase } from '@lodgepole/dev/fakes/database';
import { expect, it } from 'vitest';

import { applyMigrations } from '../appDatabase';

const FIRST_MIGRATION = "CREATE TABLE notes (body TEXT); INSERT INTO notes VALUES ('kept')";

it('applies only the migrations that an existing database lacks', () => {
  const database = openNodeDatabase();
  applyMigrations(database, [FIRST_MIGRATION]);

  applyMigrations(database, [FIRST_MIGRATION, 'ALTER TABLE notes ADD COLUMN title TEXT']);

  expect(database.selectRows('SELECT * FROM notes')).toEqual([{ body: 'kept', title: null }]);
});

it('rolls back a migration that fails halfway', () => {
  const database = openNodeDatabase();

  expect(() =>
    applyMigrations(database, [FIRST_MIGRATION, 'DELETE FROM notes; INVALID']),
  ).toThrow();

  expect(database.selectRows('SELECT * FROM notes')).toEqual([{ body: 'kept' }]);
});
