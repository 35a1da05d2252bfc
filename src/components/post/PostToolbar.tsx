import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useBookmark } from '@/lib/bookmarks/use-bookmark';
import { hapticTick } from '@/lib/haptic-tick';
import type { PostLink } from '@/lib/post/post-link';
import { CONTENT_MAX_WIDTH } from '@/theme/measures';
import { themedStyles } from '@/theme/use-theme';

import { useLinkActions } from './use-link-actions';

interface PostToolbarProps {
  post: PostLink;
  /** Absent while there is no page to take them from. */
  onSaveImages?: () => void;
}

interface ToolProps {
  icon: IconName;
  label: string;
  /** Lights the tool, and tells a screen reader what pressing it now does. */
  undoLabel?: string;
  onPress?: () => void;
}

export function PostToolbar({ post, onSaveImages }: PostToolbarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { isBookmarked, toggle } = useBookmark(post);
  const { openOutside, shareLink } = useLinkActions();
  return (
    <View style={[styles.bar, { paddingBottom: bottom }]}>
      <View role="toolbar" style={styles.tools}>
        <Tool
          icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
          label={t('post.actions.bookmark')}
          undoLabel={isBookmarked ? t('post.actions.removeBookmark') : undefined}
          onPress={() => {
            hapticTick();
            toggle();
          }}
        />
        <Tool icon="share-social-outline" label={t('post.actions.share')} onPress={() => shareLink(post)} />
        <Tool icon="images-outline" label={t('post.actions.saveImages')} onPress={onSaveImages} />
        <Tool
          icon="compass-outline"
          label={t('post.actions.openInBrowser')}
          onPress={() => openOutside(post.url)}
        />
      </View>
    </View>
  );
}

function Tool({ icon, label, undoLabel, onPress }: ToolProps): ReactNode {
  const styles = useStyles();
  const color = undoLabel ? 'brand' : 'muted';
  return (
    <Touchable
      aria-label={undoLabel ?? label}
      disabled={!onPress}
      onPress={() => onPress?.()}
      style={[styles.tool, label.includes(' ') && styles.wrapping, !onPress && styles.disabled]}
    >
      <Icon name={icon} color={color} size={24} />
      <AppText size="micro" weight="semibold" color={color} chrome centered>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  bar: { alignItems: 'center', borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.card },
  tools: { width: '100%', maxWidth: CONTENT_MAX_WIDTH, flexDirection: 'row', paddingHorizontal: space.small },
  tool: {
    flexGrow: 1,
    paddingHorizontal: space.tiny,
    minHeight: 60,
    alignItems: 'center',
    gap: space.hair,
    paddingTop: space.small,
    paddingBottom: space.tiny,
  },
  wrapping: { flexShrink: 1 },
  disabled: { opacity: 0.4 },
}));
