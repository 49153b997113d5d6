/** Android can't read back an entry much over 2 MB. A month of twenty alarms a day takes an eighth of that. */
const SIZE_LIMIT = 2_000_000;

export function parseJson(text: string): unknown {
  try {
    return text.length > SIZE_LIMIT ? undefined : JSON.parse(text);
  } catch {
    return undefined;
  }
}
