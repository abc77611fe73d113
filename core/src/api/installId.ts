import { z } from 'zod';

/** The install ID is a credential: no response or log may contain it. */
export const INSTALL_ID_HEADER = 'x-install-id';

export const installIdSchema = z.guid().toLowerCase();
