export interface Reading {
  text: string;
  /** WCAG's ratio. */
  contrast: number;
  /** Of what is behind the text, from 0 to 1. */
  luminance: number;
}

/** Runs in the page, and shares no code with what it judges. Reads each visible text inside `selector`. */
export function readContrasts(selector: string): Reading[] {
  const pixel = document.createElement('canvas').getContext('2d', { willReadFrequently: true })!;
  const luminanceOf = (layers: string[]): number => {
    for (const layer of ['white', ...layers]) {
      pixel.fillStyle = layer;
      pixel.fillRect(0, 0, 1, 1);
    }
    const { data } = pixel.getImageData(0, 0, 1, 1);
    return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
      const value = data[index]! / 255;
      return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
    }, 0);
  };

  const readings = [];
  const walker = document.createTreeWalker(document.querySelector(selector)!, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const holder = walker.currentNode.parentElement!;
    const text = walker.currentNode.nodeValue!.trim();
    if (!text || holder.getClientRects().length === 0) continue;
    const layers = [];
    for (let box: Element | null = holder; box; box = box.parentElement)
      layers.unshift(getComputedStyle(box).backgroundColor);
    const [behind, ink] = [luminanceOf(layers), luminanceOf([...layers, getComputedStyle(holder).color])];
    readings.push({
      text,
      luminance: behind,
      contrast: (Math.max(behind, ink) + 0.05) / (Math.min(behind, ink) + 0.05),
    });
  }
  return readings;
}

export function notDarkAndReadable(readings: Reading[]): Reading[] {
  return readings.filter(({ contrast, luminance }) => contrast < 4.5 || luminance > 0.18);
}
