import type { ScreenMap } from '../../types/navigation';
import type { ImportRoutes } from '../../types/routes/imports';

export const importScreens: ScreenMap<ImportRoutes> = {};
