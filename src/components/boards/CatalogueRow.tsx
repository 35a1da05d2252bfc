import type { Board } from '@kkachi/contract/catalogue';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SiteBadge } from '@/components/shared/SiteBadge';
import { SwitchRow } from '@/components/ui/ListRow';
import { Divider } from '@/components/ui/RowGroup';
import { TintedSquare } from '@/components/ui/TintedSquare';
import { joinMeta } from '@/lib/i18n/format';
import { siteLabel } from '@/lib/i18n/site-label';
import { RADIUS } from '@/theme/measures';
import { themedStyles } from '@/theme/use-theme';

interface CatalogueRowProps {
  board: Board;
  isAdded: boolean;
  isFailing: boolean;
  /** The rows of a group together draw one card. */
  isFirst: boolean;
  isLast: boolean;
  onChange: (board: Board, isAdded: boolean) => void;
}

export const CatalogueRow = memo(function CatalogueRow({
  board,
  isAdded,
  isFailing,
  isFirst,
  isLast,
  onChange,
}: CatalogueRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      <SwitchRow
        label={board.name}
        hint={joinMeta(siteLabel(board.siteId), isFailing && t('boards.failing'))}
        leading={
          isFailing ? (
            <TintedSquare icon="construct-outline" tone="warning" />
          ) : (
            <SiteBadge siteId={board.siteId} size={40} />
          )
        }
        isOn={isAdded}
        onChange={(isOn) => onChange(board, isOn)}
      />
    </View>
  );
});

const useStyles = themedStyles(({ colors, space }) => ({
  row: { paddingHorizontal: space.large, backgroundColor: colors.card },
  first: {
    marginTop: space.small,
    paddingTop: space.tiny,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: {
    marginBottom: space.large,
    paddingBottom: space.tiny,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
