/**
 * @param {Record<string, string | undefined>} settings
 * @returns {string | null} Why these settings cannot make a phone release, or null when they can.
 */
function findReleaseProblem(settings) {
  const address = settings.EXPO_PUBLIC_RELAY_URL ?? '';
  if (URL.parse(address)?.protocol !== 'https:') {
    return (
      `A release build needs an https relay address, but EXPO_PUBLIC_RELAY_URL is ${address ? `"${address}"` : 'not set'}. ` +
      'Set it to your relay, such as https://relay.example.com. See docs/releasing.md.'
    );
  }
  if (settings.EXPO_PUBLIC_STAND_INS) {
    return 'A release build cannot hold stand-ins. Unset EXPO_PUBLIC_STAND_INS.';
  }
  return null;
}

module.exports = { findReleaseProblem };
