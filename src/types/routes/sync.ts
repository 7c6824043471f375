export type SyncRoutes = Record<never, never>;
