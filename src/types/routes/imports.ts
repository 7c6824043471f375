export type ImportRoutes = Record<never, never>;
