import type { Scene } from '../support/scene';

export const scenes: Scene[] = [
  {
    name: 'unknown address',
    reach: async ({ app, page }) => {
      await app.open('/no/such/screen');
      await page.getByRole('button').waitFor();
    },
  },
];
