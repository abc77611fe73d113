// Expo compiles this file alone. The hook lets it import the app's TypeScript config.
import 'tsx/cjs';

import { createAppConfig } from '@lodgepole/mobile/app.config';

export default createAppConfig('../../mobile');
