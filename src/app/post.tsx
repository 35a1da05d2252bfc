import { router, useRoute } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OpeningPost } from '@/components/post/OpeningPost';
import { DeadEnd } from '@/components/shell/DeadEnd';
import { wasOpenedInApp } from '@/lib/post/open-post';
import { postFromRoute } from '@/lib/post/post-from-route';

export default function PostRoute(): ReactNode {
  const { t } = useTranslation();
  // useLocalSearchParams decodes a second time, which would change an address that holds escapes.
  const post = postFromRoute(useRoute().params, wasOpenedInApp);
  if (post) return <OpeningPost key={post.url} post={post} />;
  return (
    <DeadEnd
      icon="link-outline"
      tone="warning"
      title={t('post.badLink.title')}
      message={t('post.badLink.message')}
      action={{ label: t('common.missing.home'), onPress: () => router.dismissTo('/') }}
    />
  );
}
