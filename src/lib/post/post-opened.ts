import { createAction } from '@reduxjs/toolkit';

export const postOpened = createAction<{ postId: string }>('post/opened');
