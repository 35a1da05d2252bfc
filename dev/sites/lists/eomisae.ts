import { koreanTime } from '../korean-time';
import { image, markup, type StandIn } from '../stand-in';

export const eomisae: StandIn = {
  pageSize: 20,
  hasThumbnails: () => true,
  postUrl: (key, no) => `https://eomisae.co.kr/${key}/${no}`,
  list: (rows) => markup`<div class="card_wrap">${rows}</div>`,
  row: (post) => markup`<div class="card_el">${image(post, 'tmb')}<div class="card_content">
    <p><span class="cate">국내,</span><span>${koreanTime(post.postedAt, 'YY.MM.DD')}</span></p>
    <h3><a href="${post.url}">${post.title}</a></h3><div class="info">${post.author}</div>
    <span><i class="ion-ios-chatbubble"></i>${post.comments}</span>
    <span><i class="ion-ios-heart"></i>${post.upvotes}</span></div></div>`,
};
