const WEB_ADDRESS = /^https?:\/\/[^/]/i;

/** Where an Android `intent:` link leads on the web. Launching it would let a page start any app's screens. */
export function webFallbackOf(intent: string): string | null {
  const [, target = '', fields = ''] = /^intent:(.*?)#Intent;(.*)$/i.exec(intent) ?? [];
  // In an intent, + and & stand for themselves.
  const extras = new URLSearchParams(fields.replace(/[+&]/g, encodeURIComponent).replace(/;/g, '&'));
  const app = extras.get('package');
  const candidates = [
    extras.get('S.browser_fallback_url'),
    `${extras.get('scheme')}:${target}`,
    target,
    app && `https://play.google.com/store/apps/details?id=${encodeURIComponent(app)}`,
  ];
  return candidates.find((address) => address && WEB_ADDRESS.test(address)) ?? null;
}
