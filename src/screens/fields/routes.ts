export type FieldRoutes = Record<never, never>;

export const FIELD_SCREENS = {};
