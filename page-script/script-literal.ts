/** A value as JavaScript source that stays data inside a script element or a template string. */
export function toScriptLiteral(value: object): string {
  return JSON.stringify(value).replace(
    /[<`$\u2028\u2029]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}
