export type CalendarRoutes = {
  CalendarImport: undefined;
  /** Shows the calendar store's draft, which is too large to be a parameter. */
  CalendarPreview: undefined;
};
