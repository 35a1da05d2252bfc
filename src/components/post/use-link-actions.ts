import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/Toast';
import { hostOf } from '@/lib/post/addresses';
import { openAddress, shareAddress, type SharedLink } from '@/lib/post/outside';
import { report } from '@/lib/report';

interface LinkActions {
  openOutside: (url: string) => void;
  offerPopUp: (url: string) => void;
  shareLink: (link: SharedLink) => void;
}

/** Hands a link to another app, and says so when none takes it. */
export function useLinkActions(): LinkActions {
  const { t } = useTranslation();
  const showToast = useToast();
  return useMemo(() => {
    const explain = (message: string) => (error: unknown) => {
      report(message, error);
      showToast({ message });
    };
    const openOutside = (url: string): void => void openAddress(url).catch(explain(t('post.links.noApp')));
    return {
      openOutside,
      offerPopUp: (url) =>
        showToast({
          message: t('post.links.popUp', { host: hostOf(url) ?? url }),
          action: { label: t('post.links.openPopUp'), onPress: () => openOutside(url) },
        }),
      shareLink: (link) =>
        void shareAddress(link).then(
          (outcome) => outcome === 'copied' && showToast({ message: t('post.links.copied') }),
          explain(t('post.links.notShared')),
        ),
    };
  }, [t, showToast]);
}
