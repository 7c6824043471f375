export type CalendarRoutes = Record<never, never>;
