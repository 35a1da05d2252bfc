// Bundled apart from the page script, and sent only to posts that are to be dark.
import { disable, enable, setFetchMethod } from 'darkreader';

import { DARK_PAGE } from '../../page-options';

export function turnOn(): void {
  // A stylesheet that CORS keeps from us is left to the repair pass: the app fetches nothing for a page.
  setFetchMethod((url) => fetch(url, { credentials: 'omit' }));
  enable(
    // Any tint in the text colour would turn all grey text blue, like a link.
    { darkSchemeBackgroundColor: DARK_PAGE.background, darkSchemeTextColor: '#eeeeee' },
    {
      ignoreImageAnalysis: ['*'],
      invert: [],
      css: '',
      ignoreInlineStyle: [],
      ignoreCSSUrl: [],
      disableStyleSheetsProxy: false,
    },
  );
}

export function turnOff(): void {
  disable();
}
