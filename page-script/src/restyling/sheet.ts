export type Declarations = Record<string, string>;

export interface Sheet {
  add(selector: string, declarations: Declarations): void;
  clear(): void;
}

/**
 * A stylesheet that outranks all of the page's: an important rule in a layer beats one outside, however
 * specific. It has no element, so it needs no `head` to exist and leaves the page's markup as it was.
 */
export function createSheet(): Sheet {
  const sheet = new CSSStyleSheet();
  return {
    add(selector, declarations) {
      if (sheet.cssRules.length === 0) sheet.insertRule('@layer {}');
      const layer = sheet.cssRules[0] as CSSLayerBlockRule;
      const body = Object.entries(declarations).map(([property, value]) => `${property}:${value}!important`);
      layer.insertRule(`${selector}{${body.join(';')}}`, layer.cssRules.length);
      if (!document.adoptedStyleSheets.includes(sheet)) {
        document.adoptedStyleSheets = [...document.adoptedStyleSheets, sheet];
      }
    },
    clear() {
      if (sheet.cssRules.length === 0) return;
      sheet.deleteRule(0);
      document.adoptedStyleSheets = document.adoptedStyleSheets.filter((other) => other !== sheet);
    },
  };
}
