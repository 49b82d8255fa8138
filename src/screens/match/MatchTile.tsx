export function MatchTile(): null {
  return null;
}
