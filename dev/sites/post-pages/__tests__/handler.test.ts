import { PNG } from 'pngjs';
import { describe, expect, it } from 'vitest';

import { findAdHost } from '../../../../page-script/ad-list/match';
import { PostStore } from '../../post-store';
import { AD_ADDRESSES } from '../ads';
import { answerPostPage } from '../handler';

const answer = (address: string) => answerPostPage(new URL(address), { post: undefined });

function pageFor(title: string) {
  const post = new PostStore(false, () => new Date()).emit({ title });
  return answerPostPage(new URL(post.url), { post })!.text();
}

describe('a stand-in post', () => {
  it('shows its title as text', async () => {
    expect(await pageFor('<b>65W</b> & "more"')).toContain(
      '<h1>&lt;b&gt;65W&lt;/b&gt; &amp; &quot;more&quot;</h1>',
    );
  });

  it('has five different photos, each a real PNG file', async () => {
    const addresses = new Set((await pageFor('charger')).match(/https:[^"]+\.png/g));
    expect(addresses.size).toBe(5);
    for (const address of addresses) {
      expect(PNG.sync.read(Buffer.from(await answer(address)!.arrayBuffer())).width).toBe(720);
    }
  });

  it.each(Object.values(AD_ADDRESSES))('is served the ad at %s, which the blocker knows', (address) => {
    expect(answer(address)?.status).toBe(200);
    expect(findAdHost(new URL(address))).not.toBeNull();
  });

  it('leaves other addresses unanswered', () => {
    expect(answer('https://m.clien.net/nothing')).toBeUndefined();
  });
});
