import type { Adapters } from '@/adapters/adapters';

import type { CrashLog } from './crashLog';
import type { UserData } from './persistence/userData';

export interface StoreDependencies {
  adapters: Adapters;
  crashLog: CrashLog;
  userData: UserData;
}
