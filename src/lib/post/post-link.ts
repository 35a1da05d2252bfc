/** All that it takes to open a post or to bookmark it. */
export interface PostLink {
  postId: string;
  boardId: string;
  title: string;
  url: string;
}
