import type { AdFilter } from './ad-filter';
import { cleanArgument, cleanAssignment, type Realm } from '../hooks';

const IMAGE_PROPERTIES = [
  'background',
  'background-image',
  'border-image',
  'list-style-image',
  'content',
  'cursor',
];

/** Addresses that scripts put in CSS. */
export function guardStyles(realm: Realm, filter: AdFilter): void {
  const clean = (css: string): string => filter.cleanCss(css);
  const declarations = realm.CSSStyleDeclaration.prototype;
  cleanArgument(declarations, 'setProperty', 1, clean);
  cleanAssignment(declarations, 'cssText', clean);
  for (const method of ['insertRule', 'replace', 'replaceSync']) {
    cleanArgument(realm.CSSStyleSheet.prototype, method, 0, clean);
  }

  // Chromium has no setter for each property to wrap, but honours one that is defined here.
  const properties = Reflect.getPrototypeOf(realm.document.createElement('div').style);
  for (const property of IMAGE_PROPERTIES) {
    const camelCase = property.replace(/-(\w)/g, (_, letter: string) => letter.toUpperCase());
    const accessors: PropertyDescriptor & ThisType<CSSStyleDeclaration> = {
      configurable: true,
      get() {
        return this.getPropertyValue(property);
      },
      set(value: string | null) {
        this.setProperty(property, value);
      },
    };
    Object.defineProperties(properties, { [property]: accessors, [camelCase]: accessors });
  }
}
