export interface FieldColors {
  turf: string;
}

export function createFieldColors(isDark: boolean): FieldColors {
  return {turf: isDark ? '#152a1e' : '#d3e6c8'};
}
