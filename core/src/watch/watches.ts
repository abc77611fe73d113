export const WATCH_KINDS = ['garmin', 'coros', 'suunto', 'apple'] as const;
export type WatchKind = (typeof WATCH_KINDS)[number];

interface Watch {
  name: string;
  /** The phone app that imports the file. */
  appName: string;
  format: 'fit' | 'gpx';
  /** docs/planner.md gives the source of each limit. */
  maxPointCount: number;
  instructions: string[];
}

export const WATCHES: Record<WatchKind, Watch> = {
  garmin: {
    name: 'Garmin',
    appName: 'Garmin Connect',
    format: 'fit',
    maxPointCount: 10_000,
    instructions: [
      'Share the file to Garmin Connect. If it isn’t listed, save the file and open it from Files.',
      'Save it as a hiking course.',
      'Choose Send to Device, then sync your watch.',
    ],
  },
  coros: {
    name: 'COROS',
    appName: 'the COROS app',
    format: 'gpx',
    maxPointCount: 1000,
    instructions: [
      'Share the file to the COROS app.',
      'Save the route there.',
      'Open the saved route and sync it with your watch.',
    ],
  },
  suunto: {
    name: 'Suunto',
    appName: 'the Suunto app',
    format: 'gpx',
    maxPointCount: 1000,
    instructions: [
      'Share the file to the Suunto app.',
      'Turn on Use in watch, and save the route.',
      'Sync your watch.',
    ],
  },
  apple: {
    name: 'Apple Watch',
    appName: 'a route app',
    format: 'gpx',
    maxPointCount: 1000,
    instructions: [
      'Share the file to a route app that runs on your watch, such as WorkOutDoors or Footpath.',
      'Save the route there, and send it to your watch.',
    ],
  },
};
