export function PracticeTile(): null {
  return null;
}
