import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

// Android writes a row of any size but cannot read one above 2 MB; Hangul takes 3 bytes a letter.
const ANDROID_ROW_LENGTH = 500_000;

// Starts a row whose text goes on in the next. No JSON text starts with it.
const CONTINUED = '+';

function rowKey(key: string, index: number): string {
  return index === 0 ? key : `${key}#${index}`;
}

function splitIntoRows(key: string, text: string): [string, string][] {
  const rows: [string, string][] = [];
  let rest = text;
  while (Platform.OS === 'android' && rest.length > ANDROID_ROW_LENGTH) {
    // Half of an emoji would not survive the trip to storage.
    const splitsPair = rest.codePointAt(ANDROID_ROW_LENGTH - 1)! > 0xffff;
    const length = ANDROID_ROW_LENGTH - (splitsPair ? 1 : 0);
    rows.push([rowKey(key, rows.length), CONTINUED + rest.slice(0, length)]);
    rest = rest.slice(length);
  }
  return [...rows, [rowKey(key, rows.length), rest]];
}

export async function readText(key: string): Promise<string | null> {
  let text = '';
  for (let index = 0; ; index++) {
    const row = await AsyncStorage.getItem(rowKey(key, index));
    if (row === null && index === 0) return null;
    if (row === null) throw new Error(`Part ${index} of ${key} is missing`);
    if (!row.startsWith(CONTINUED)) return text + row;
    text += row.slice(CONTINUED.length);
  }
}

/** One call to storage, which Android runs as one transaction. */
export async function writeTexts(texts: [key: string, text: string][]): Promise<void> {
  if (texts.length === 0) return;
  const rows = texts.flatMap(([key, text]) => splitIntoRows(key, text));
  await AsyncStorage.multiSet(rows);
  await removeRows(
    texts.map(([key]) => key),
    rows.map(([key]) => key),
  );
}

export function removeTexts(keys: string[]): Promise<void> {
  return removeRows(keys, []);
}

async function removeRows(keys: string[], rowsToKeep: string[]): Promise<void> {
  const unwanted = (await AsyncStorage.getAllKeys()).filter(
    (row) => keys.includes(row.replace(/#\d+$/, '')) && !rowsToKeep.includes(row),
  );
  if (unwanted.length > 0) await AsyncStorage.multiRemove(unwanted);
}
