/** JSON that is the same for values that differ only by the noise of arithmetic. */
export function roundedJson(value: unknown): string {
  return JSON.stringify(value, (_, item: unknown) =>
    typeof item === 'number' ? Math.round(item * 1e5) : item,
  );
}
