import { BOARDS, findBoard, findSiteByHost, SITES } from '@kkachi/contract/catalogue';
import { feedItemSchema } from '@kkachi/contract/feed';
import { storableText } from '@kkachi/contract/text';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';

import { sampleItems } from '../../../../dev/sites/sample-items';
import { STAND_INS } from '../../../../dev/sites/stand-ins';
import { hasSavedPages, savedBytes, savedLists } from '../../../../test/saved-pages';
import { readList } from '../read-list';

const now = new Date('2027-01-07T12:00:00+09:00');
const RUNS = Number(process.env.MUTATION_RUNS ?? 60);
const JUNK = [
  '\0',
  '<',
  '"',
  '</tr>',
  '</div>',
  '<tr>',
  '<a>',
  '<!--',
  '<![CDATA[',
  '&#0;',
  '&#xD800;',
  '-',
  '%',
  '/../',
  '@',
];
const RUNS_OF_JUNK = ['9', ' ', '(', '-', '/a', 'a', '<b>'].map((piece) => piece.repeat(3000));

const edits = fc.array(
  fc.record({
    at: fc.noBias(fc.nat(1_000_000)),
    removed: fc.oneof(fc.nat(4), fc.nat(400)),
    added: fc.oneof(
      fc.uint8Array(),
      fc.constantFrom(...JUNK, ...RUNS_OF_JUNK).map((text) => Buffer.from(text)),
    ),
  }),
  { minLength: 1, maxLength: 30 },
);

const storablePost = feedItemSchema.extend({
  id: storableText(100),
  title: storableText(300).min(1),
  author: storableText(60),
  upvotes: z.int32(),
  comments: z.int32().min(0),
});

function survivesEdits(board, { bytes, charset }, numRuns) {
  const property = fc.property(edits, (changes) => {
    const mutated = changes.reduce((page, { at, removed, added }) => {
      const start = at % (page.length + 1);
      return Buffer.concat([page.subarray(0, start), added, page.subarray(start + removed)]);
    }, bytes);
    const reading = readList({ bytes: mutated, charset }, { board, now });
    expect(reading.cause ?? reading.posts).not.toHaveLength(0);
    for (const post of reading.posts ?? []) {
      storablePost.parse(post);
      expect(findSiteByHost(new URL(post.url).hostname)?.id).toBe(board.siteId);
    }
  });
  fc.assert(property, { seed: 20270107, numRuns });
}

describe.each(SITES)('the reader of $id', ({ id }) => {
  const board = BOARDS.find(({ siteId }) => siteId === id);
  const rows = sampleItems(board.id, { count: 12, now }).map((item, no) =>
    STAND_INS[id].row({ ...item, key: board.key, no: String(no) }, now),
  );
  const page = String(STAND_INS[id].list(rows, board.key));
  const read = (text) => readList({ bytes: Buffer.from(text) }, { board, now });

  it('gives storable posts or a cause, however its page is damaged', () => {
    survivesEdits(board, { bytes: Buffer.from(page) }, RUNS);
  });

  it('refuses deep nesting and endless elements', () => {
    expect(read(page + '<x>'.repeat(200_000)).cause).toContain('nested');
    expect(read(page + '<br/>'.repeat(200_000)).cause).toContain('elements');
  });
});

describe.skipIf(!hasSavedPages)('real saved pages', () => {
  it('give storable posts or a cause, however they are damaged', () => {
    for (const list of savedLists) {
      survivesEdits(findBoard(list.readAs), { bytes: savedBytes(list), charset: list.charset }, RUNS / 10);
    }
  });
});
