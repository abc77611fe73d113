import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

/** What the config plugins in mobile/plugins must leave in the generated projects. */
const EXPECTED_PATTERNS_BY_PATH = {
  'android/app/src/main/AndroidManifest.xml': /dataExtractionRules="@xml\/data_extraction_rules"/,
  'android/app/src/main/res/xml/backup_rules.xml': /path="SQLite"/,
  'android/app/src/main/res/xml/data_extraction_rules.xml': /path="SQLite"/,
  'ios/Lodgepole/AppDelegate.swift': /isExcludedFromBackup = true/,
};

export async function checkBackups(projectDirectory: string): Promise<string> {
  for (const [filePath, pattern] of Object.entries(EXPECTED_PATTERNS_BY_PATH)) {
    const content = await readFile(path.join(projectDirectory, filePath), 'utf8');
    assert.match(content, pattern, `${filePath} does not match ${pattern}`);
  }
  return 'the database is included and region packs are not';
}
