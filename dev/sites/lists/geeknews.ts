import { koreanTime } from '../korean-time';
import { markup, XML, type StandIn } from '../stand-in';

export const geeknews: StandIn = {
  pageSize: 50,
  contentType: XML,
  postUrl: (_key, no) => `https://news.hada.io/topic?id=${no}`,
  list: (rows) =>
    markup`<?xml version="1.0" encoding="UTF-8"?><feed xmlns="http://www.w3.org/2005/Atom">${rows}</feed>`,
  row: (post) => markup`<entry><title>${post.title}</title><link rel="alternate" href="${post.url}" />
    <published>${koreanTime(post.postedAt, 'YYYY-MM-DDTHH:mm:ss+09:00')}</published>
    <author><name>${post.author}</name></author></entry>`,
};
