import type { ScreenMap } from '../../types/navigation';
import type { SyncRoutes } from '../../types/routes/sync';

export const syncScreens: ScreenMap<SyncRoutes> = {};
