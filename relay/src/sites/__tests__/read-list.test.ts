import { findBoard } from '@kkachi/contract/catalogue';
import { describe, expect, it } from 'vitest';

import { completeTitles } from '../complete-titles';
import { readList } from '../read-list';

const now = new Date('2026-07-04T21:15:00+09:00');

function read(text, { boardId = 'ppomppu-ppomppu', ...context } = {}) {
  return readList({ bytes: Buffer.from(text) }, { board: findBoard(boardId), now, ...context });
}

function row({ no = 1, key = 'ppomppu', title = '충전기', time = '21:10:11', extra = '' } = {}) {
  return `<tr class="baseList"><td><a class="baseList-title" href="view.php?id=${key}&no=${no}">${title}</a>${extra}</td>
    <td><time class="baseList-time">${time}</time></td><td class="baseList-rec">3 - 1</td></tr>`;
}

const list = (...rows) => `<table id="revolution_main_table">${rows.join('')}</table>`;
const fullList = () => list(...Array.from({ length: 20 }, (_, no) => row({ no })));
const ids = (reading) => reading.posts.map((post) => post.id);
const failure = (words) => ({ kind: 'failed', cause: expect.stringContaining(words) });

describe('a list', () => {
  it('skips odd rows, adverts and repeats, and keeps the rest', () => {
    const odd = [
      row({ no: 2, title: '' }),
      row({ no: 3, time: '?' }),
      row({ no: 'x' }),
      row({ key: 'pmarket' }),
    ];
    expect(ids(read(list(row(), ...odd, row(), row({ no: 4 }))))).toEqual([
      'ppomppu:ppomppu-1',
      'ppomppu:ppomppu-4',
    ]);
  });

  it('gives a post the same id and mobile address on every board that lists it', () => {
    const same = { id: 'ppomppu:ppomppu-1', url: 'https://m.ppomppu.co.kr/new/bbs_view.php?id=ppomppu&no=1' };
    expect(read(list(row())).posts).toMatchObject([same]);
    expect(read(list(row()), { boardId: 'ppomppu-hot' }).posts).toMatchObject([same]);
  });

  it('drops what a database cannot store, and bounds a title without splitting an emoji', () => {
    const { posts } = read(
      list(row({ title: 'a\0b \u0007 c' }), row({ no: 2, title: `a${'🔥'.repeat(5000)}` })),
    );
    expect(posts.map((post) => post.title)).toEqual(['ab c', `a${'🔥'.repeat(149)}`]);
  });

  it.each([
    ['//cdn.example.com/a.jpg', 'https://cdn.example.com/a.jpg'],
    ['http://cdn.example.com/a.jpg', 'https://cdn.example.com/a.jpg'],
    ['/a.jpg', 'https://www.ppomppu.co.kr/a.jpg'],
    ['//cdn.example.com/noimage.jpg', null],
    ['javascript:alert(1)', null],
    ['https://', null],
  ])('reads the thumbnail %s as %s', (source, thumbnailUrl) => {
    const extra = `<a class="baseList-thumb"><img src="${source}"></a>`;
    expect(read(list(row({ extra }))).posts).toMatchObject([{ thumbnailUrl }]);
  });

  it("does not give an unclosed row the next row's marks and counts", () => {
    const open = (no, extra) => `<div class="vrow hybrid"><a class="title" href="/b/hotdeal/${no}">콜라</a>
      <time datetime="2026-07-04T01:00:00Z"></time>${extra}`;
    const page = open(1, '') + open(2, '<span class="deal-close comment-count">[9]</span>');
    expect(read(page, { boardId: 'arca-hotdeal' }).posts).toMatchObject([
      { comments: 0, ended: false },
      { comments: 9, ended: true },
    ]);
  });

  it("finds Ruliweb's ended mark in its thumbnail view, where another link wraps it", () => {
    const page = `<tr class="table_body"><td><a href="#"><div><span>[종료]</span>
      <a class="subject_link" href="/market/board/1020/read/7">콜라</a></div></a><span class="time">날짜 16:26</span></td></tr>`;
    expect(read(page, { boardId: 'ruliweb-1020' }).posts).toMatchObject([{ title: '콜라', ended: true }]);
  });

  it("takes no mark from a word of a deal's title that the site cut in half", () => {
    const { posts } = read(
      list(row({ title: '아디다스 스포...' }), row({ no: 2, title: '(스포) 아트북 결...' })),
    );
    expect(posts.map((post) => post.spoiler)).toEqual([false, true]);
  });

  it('has more pages, unless it is a short page of search results', () => {
    expect(read(list(row())).hasMore).toBe(true);
    expect(read(list(row()), { search: true }).hasMore).toBe(false);
    expect(read(fullList(), { search: true }).hasMore).toBe(true);
  });
});

describe('a page with no posts', () => {
  const empty = { kind: 'posts', posts: [], hasMore: false };

  it('fails as a first page, but is a fair later page or search', () => {
    expect(read(list())).toEqual(failure('no posts'));
    expect(read(list(), { page: 2 })).toEqual(empty);
    expect(read(list(), { search: true })).toEqual(empty);
    expect(read('<p>검색 결과가 없습니다.</p>', { search: true })).toEqual(empty);
  });

  it.each([{}, { page: 2 }, { search: true }])('fails with its cause when it is no list (%o)', (context) => {
    expect(read('', context)).toEqual(failure('empty'));
    expect(read('<title>Just a moment...</title>', context)).toEqual(failure('security check'));
    expect(read('<h1>점검 중</h1>', context)).toEqual(failure('no list'));
    expect(read(list(row({ time: 'soon' })), context)).toEqual(failure('redesign'));
  });
});

describe('a change that would silence alerts', () => {
  it('fails when the page is not in the charset that it names', () => {
    const page = `<meta charset="euc-kr">${list(row({ title: '무선 블루투스 이어폰 (13,260원/무료)' }))}`;
    expect(read(page)).toEqual(failure('charset'));
  });

  it("fails when today's times are worded anew, so that only a few old rows can be read", () => {
    const rows = Array.from({ length: 20 }, (_, no) => row({ no, time: no < 15 ? '저녁 9시' : '26/07/03' }));
    expect(read(list(...rows))).toEqual(failure('only 5 of 20 rows'));
  });

  it('fails when the upvotes have moved', () => {
    expect(read(fullList().replaceAll('baseList-rec', 'votes'))).toEqual(failure('upvotes'));
  });

  it('is not looked for in search results, which cause no alerts', () => {
    expect(read(fullList().replaceAll('baseList-rec', 'votes'), { search: true }).posts).toHaveLength(20);
  });
});

describe("Ruliweb's cut titles", () => {
  const link = 'https://bbs.ruliweb.com/market/board/1020/read/7';
  const complete = (listed, whole) =>
    completeTitles(
      read(
        `<tr class="table_body"><td><a class="subject_link" href="${link}">${listed}</a></td>
        <td class="recomd">5</td><td class="time">16:26</td></tr>`,
        { boardId: 'ruliweb-1020' },
      ).posts,
      read(
        `<rss><channel><item><title>${whole}</title><link>${link}</link>
        <pubDate>Sat, 04 Jul 2026 16:26:52 +0900</pubDate></item></channel></rss>`,
        { boardId: 'ruliweb-1020' },
      ).posts,
    )[0];

  it("take the feed's title and its marks, and keep the list's counts", () => {
    expect(complete('M&amp;M 초콜...', 'M&amp;amp;M 초콜릿 (품절)')).toMatchObject({
      title: 'M&M 초콜릿 (품절)',
      titleCut: false,
      ended: true,
      upvotes: 5,
    });
  });

  it('stay cut when the feed is from before an edit', () => {
    expect(complete('9,900원 초콜...', '19,900원 초콜릿')).toMatchObject({
      title: '9,900원 초콜...',
      titleCut: true,
    });
  });
});
