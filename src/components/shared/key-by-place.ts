/** A list keyed so holds its place when text grows, but does not chase a row that is moved or filtered out. */
export function keyByPlace(_row: unknown, index: number): string {
  return String(index);
}
