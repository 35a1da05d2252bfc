import { image, markup, type Markup, type ShownPost, type StandIn } from '../stand-in';

function details(post: ShownPost): Markup {
  return markup`<span class="comment-count">[${post.comments}]</span>
    <span class="user-info"><span data-filter="${post.author}">${post.author}</span></span>
    <time datetime="${post.postedAt}"></time><span class="col-rate">${post.upvotes}</span>
    <div class="vrow-preview">${image(post)}</div>`;
}

export const arca: StandIn = {
  pageSize: 25,
  marksEnded: true,
  hasThumbnails: () => true,
  postUrl: (key, no) => `https://arca.live/b/${key}/${no}`,
  list: (rows, key) => markup`<div class="article-list">
    <a class="vrow notice" href="/b/${key}/1"><span class="title">채널 규칙</span></a>${rows}</div>`,
  row: (post) =>
    post.key === 'hotdeal'
      ? markup`<div class="vrow hybrid"><div class="vrow-top ${post.ended ? 'deal-close' : ''}">
        <a class="title hybrid-title" href="/b/${post.key}/${post.no}?p=1">${post.title}</a></div>${details(post)}</div>`
      : markup`<a class="vrow column" href="/b/${post.key}/${post.no}?p=1">
        <span class="title">${post.title}</span>${details(post)}</a>`,
};
