import { CREATE_ALERT_SNAPSHOT_TABLE } from '../alerts/snapshotTable';
import { CREATE_COMPANION_TABLES } from '../companion/companionTables';
import { CREATE_HIKE_TABLES } from '../hikes/hikeTables';
import { CREATE_REGION_TABLE } from '../regions/regionTable';
import { ADD_ROUTE_AVOIDANCE_COLUMN, CREATE_ROUTE_TABLE } from '../routes/routeTable';
import { CREATE_SHARE_TABLES } from '../share/shareTables';

/** `PRAGMA user_version` counts the applied scripts. Append only: never edit a released one. */
export const MIGRATIONS: string[] = [
  CREATE_HIKE_TABLES,
  CREATE_ROUTE_TABLE,
  CREATE_REGION_TABLE,
  CREATE_SHARE_TABLES,
  CREATE_ALERT_SNAPSHOT_TABLE,
  ADD_ROUTE_AVOIDANCE_COLUMN,
  CREATE_COMPANION_TABLES,
];
