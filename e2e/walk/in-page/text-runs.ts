import { hasArea, isShown, type Box } from './boxes';

export interface TextRun {
  element: Element;
  text: string;
  /** Icons are glyphs of a font, from Unicode's private area. */
  isIcon: boolean;
  /** Each word's boxes. Whole lines would count the space that hangs past a line's end. */
  words: { word: string; boxes: Box[] }[];
}

function measure(node: Text): TextRun {
  const range = document.createRange();
  const words = [...node.data.matchAll(/\S+/g)].map(({ 0: word, index }) => {
    range.setStart(node, index);
    range.setEnd(node, index + word.length);
    return { word, boxes: [...range.getClientRects()].filter(hasArea) };
  });
  return { element: node.parentElement!, text: node.data, isIcon: /^\p{Co}$/u.test(node.data), words };
}

export function measureTextRuns(): TextRun[] {
  return [...document.body.querySelectorAll('*')]
    .filter(isShown)
    .flatMap((element) => [...element.childNodes].filter((node) => node instanceof Text))
    .map(measure);
}
