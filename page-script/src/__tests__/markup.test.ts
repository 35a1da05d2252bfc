import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { attributeOf, editTags, withAttribute } from '../markup';

function sources(html: string) {
  const found: (string | undefined)[] = [];
  editTags(html, (tag) => {
    found.push(attributeOf(tag, 'src'));
    return null;
  });
  return found.filter(Boolean);
}

describe('editTags', () => {
  it.each([
    '<IMG SRC=a>',
    '<img alt=">" src = \'a\'>',
    '<img/src="a"/>',
    '<img alt="x"src="a">',
    '<img alt="x"" src="a">',
    '<img = src="a">',
    '<img alt=it\'s src="a">',
    '<!--><img src="a">',
    '1 < 2 <img src="a">',
    '<!-- <img src="b"> --><script>"<img src=c>"</SCRIPT ><textarea><img src=d></textarea><img src="a">',
    '<svg><title/><style/></svg><img src="a">',
  ])('finds the one real address in %s', (html) => {
    expect(sources(html)).toEqual(['a']);
  });

  it('changes only the tag that it is asked to', () => {
    const { html } = editTags("<TABLE><form title='\"'><tr ><td>", (tag) =>
      tag.name === 'form' ? withAttribute(tag, 'id', 'x') : null,
    );
    expect(html).toBe('<TABLE><form id="x" title="&quot;"><tr ><td>');
  });

  it('holds back a tag that is cut short', () => {
    expect(editTags('<p>a<img alt="b>', () => null)).toEqual({ html: '<p>a', unfinished: '<img alt="b>' });
  });

  it('loses nothing, however broken the markup', () => {
    const markup = fc.string({
      unit: fc.constantFrom('<', '>', 'a', 'script', '/', '"', "'", '=', ' ', '!--', '--'),
      maxLength: 40,
      size: 'max',
    });
    fc.assert(
      fc.property(markup, (text) => {
        const { html, unfinished } = editTags(text, () => null);
        return html + unfinished === text;
      }),
      { seed: 4, numRuns: 2000 },
    );
  });
});
