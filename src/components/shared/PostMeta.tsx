import { findBoard } from '@kkachi/contract/catalogue';
import type { FeedItem } from '@kkachi/contract/feed';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { countInWords, formatCount } from '@/lib/i18n/format';
import { themedStyles } from '@/theme/use-theme';

interface PostMetaProps {
  post: Pick<FeedItem, 'boardId' | 'upvotes' | 'comments'>;
  /** After the counts: the site, the time. */
  note: string;
  /** Before the counts. */
  tags?: ReactNode;
}

interface CountProps {
  icon: IconName;
  value: number;
  label: string;
  isHot?: boolean;
}

const HOT_UPVOTES = 30;

/** A post's small print. A count that its site lacks is left out, not shown as 0. */
export function PostMeta({ post: { boardId, upvotes, comments }, note, tags }: PostMetaProps): ReactNode {
  const styles = useStyles();
  const { hasUpvotes = true, hasComments = true } = findBoard(boardId) ?? {};
  const isHot = upvotes >= HOT_UPVOTES;
  return (
    <View style={styles.meta}>
      {tags}
      {hasUpvotes && (
        <Count
          icon={isHot ? 'flame' : 'arrow-up'}
          value={upvotes}
          label={countInWords('common.upvotes', upvotes)}
          isHot={isHot}
        />
      )}
      {hasComments && (
        <Count icon="chatbubble-outline" value={comments} label={countInWords('common.comments', comments)} />
      )}
      <AppText size="caption" color="muted" style={styles.note}>
        {note}
      </AppText>
    </View>
  );
}

function Count({ icon, value, label, isHot = false }: CountProps): ReactNode {
  const styles = useStyles();
  const color = isHot ? 'hot' : 'muted';
  return (
    <View role="img" aria-label={label} style={styles.count}>
      <Icon name={icon} color={color} size="caption" />
      <AppText size="caption" weight="semibold" color={color}>
        {formatCount(value)}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  meta: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.small + space.hair,
    rowGap: space.hair,
  },
  count: { flexDirection: 'row', alignItems: 'center', gap: space.hair + 1 },
  note: { flexShrink: 1 },
}));
