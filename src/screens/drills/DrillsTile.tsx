export function DrillsTile(): null {
  return null;
}
