export function ScoutingTile(): null {
  return null;
}
