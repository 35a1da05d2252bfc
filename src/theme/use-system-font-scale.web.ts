import { useEffect, useState } from 'react';

const BROWSER_DEFAULT_PX = 16;

function readFontScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / BROWSER_DEFAULT_PX;
}

/** react-native-web always reports 1; a browser's font setting shows in the root element's size. */
export function useSystemFontScale(): number {
  const [scale, setScale] = useState(readFontScale);
  useEffect(() => {
    const update = (): void => setScale(readFontScale());
    window.addEventListener('resize', update);
    return () => window.removeEventListener('resize', update);
  }, []);
  return scale;
}
