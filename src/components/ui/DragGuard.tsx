// On a phone a drag cancels the press under it, so only the web variant has work to do.
export { Fragment as DragGuard } from 'react';
