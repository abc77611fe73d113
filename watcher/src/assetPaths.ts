import archiveHashes from '@lodgepole/core/assets/map/hashes.json' with { type: 'json' };

export const ASSETS_PATH = '/watcher/assets';

/** Below ASSETS_PATH: the map's glyphs, sprites and overview. */
export const MAP_ASSETS_DIRECTORY = `map-${Object.values(archiveHashes).join('-')}`;
