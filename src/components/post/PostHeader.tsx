import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppearanceControls } from '@/components/settings/AppearanceControls';
import { HeaderBand, HeaderButton } from '@/components/ui/HeaderBand';
import { Sheet } from '@/components/ui/Sheet';
import { describeSource } from '@/lib/post/describe-source';
import type { PostLink } from '@/lib/post/post-link';
import type { Visit } from '@/lib/post/session/session';
import { shieldStateAt } from '@/lib/post/shield-state';
import { useAppSelector } from '@/lib/store/hooks';
import { useTheme } from '@/theme/use-theme';

import { ShieldButton } from './ShieldButton';
import { ShieldDetails } from './ShieldDetails';

interface PostHeaderProps {
  post: PostLink;
  visit: Visit;
  onBack: () => void;
}

export function PostHeader({ post, visit, onBack }: PostHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { space } = useTheme();
  const shield = useAppSelector((state) => shieldStateAt(visit.url, state.settings));
  const [sheet, setSheet] = useState<'appearance' | 'shield' | null>(null);
  const closing = { onClose: () => setSheet(null), closeLabel: t('common.close') };
  return (
    <>
      <HeaderBand
        slim
        title={post.title}
        subtitle={describeSource(post)}
        back={{ label: t('common.back'), onPress: onBack }}
        actions={
          <>
            <ShieldButton state={shield} count={visit.stopped.total} onPress={() => setSheet('shield')} />
            <HeaderButton icon="text" label={t('post.appearance')} onPress={() => setSheet('appearance')} />
          </>
        }
      />
      <Sheet isOpen={sheet === 'shield'} title={t('post.shield.title')} {...closing}>
        <ShieldDetails state={shield} visit={visit} />
      </Sheet>
      <Sheet isOpen={sheet === 'appearance'} title={t('post.appearance')} {...closing}>
        <View style={{ paddingTop: space.small }}>
          <AppearanceControls />
        </View>
      </Sheet>
    </>
  );
}
