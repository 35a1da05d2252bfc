import { markup, rss, XML, type StandIn } from '../stand-in';

const NAMESPACES = markup`xmlns:dc="http://purl.org/dc/elements/1.1/" xmlns:media="http://search.yahoo.com/mrss/"
  xmlns:ozb="https://www.ozbargain.com.au"`;

export const ozbargain: StandIn = {
  pageSize: 30,
  contentType: XML,
  barred: ['/api/', '/search/', '/goto/', '/comment/'],
  marksEnded: true,
  hasThumbnails: () => true,
  postUrl: (_key, no) => `https://www.ozbargain.com.au/node/${no}`,
  list: (rows) => rss(rows, NAMESPACES),
  row: (post) => markup`<item><title>${post.title}</title><link>${post.url}</link>
    <ozb:meta comment-count="${post.comments}" votes-pos="${post.upvotes}" votes-neg="0" />
    ${post.ended && markup`<ozb:title-msg type="expired">expired</ozb:title-msg>`}
    ${post.thumbnailUrl && markup`<media:thumbnail url="${post.thumbnailUrl}" />`}
    <pubDate>${new Date(post.postedAt).toUTCString()}</pubDate><dc:creator>${post.author}</dc:creator></item>`,
};
