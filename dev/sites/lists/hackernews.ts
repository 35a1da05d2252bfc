import { markup, type StandIn } from '../stand-in';

export const hackernews: StandIn = {
  pageSize: 30,
  postUrl: (_key, no) => `https://news.ycombinator.com/item?id=${no}`,
  list: (rows) => markup`<table id="hnmain">${rows}</table>`,
  row: (
    post,
  ) => markup`<tr class="athing" id="${post.no}"><td><span class="titleline"><a>${post.title}</a></span></td></tr>
    <tr><td><span class="score">${post.upvotes} points</span> by <a class="hnuser">${post.author}</a>
      <span class="age" title="${post.postedAt.slice(0, 19)}"></span>
      <a href="item?id=${post.no}">${post.comments ? `${post.comments} comments` : 'discuss'}</a></td></tr>`,
};
