import { buildSync } from 'esbuild';

import { FUNCTIONS_BUILD_OPTIONS } from './functionsBuild';

buildSync(FUNCTIONS_BUILD_OPTIONS);
