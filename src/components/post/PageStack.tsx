import type { ReactNode, Ref } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

import type { PageEvent, Session } from '@/lib/post/session/session';
import { liveVisits } from '@/lib/post/session/visits';
import { shieldStateAt } from '@/lib/post/shield-state';
import type { PageHandle } from '@/lib/post/use-page-bridge';
import { useAppSelector } from '@/lib/store/hooks';
import { useTheme } from '@/theme/use-theme';

import { PageView } from './PageView';

interface PageStackProps {
  session: Session;
  onEvent: (loadId: number, event: PageEvent) => boolean;
  currentPage: Ref<PageHandle>;
}

/** The current page over those that led to it, which stay loaded so that Back finds them as they were. */
export function PageStack({ session, onEvent, currentPage }: PageStackProps): ReactNode {
  const { scheme, zoom } = useTheme();
  const settings = useAppSelector((state) => state.settings);
  return liveVisits(session).map((visit) => {
    const isCovered = visit !== session.current;
    return (
      <View
        key={visit.loadId}
        collapsable={false}
        aria-hidden={isCovered}
        style={[StyleSheet.absoluteFill, isCovered && covered]}
      >
        <PageView
          visit={visit}
          scale={zoom.content}
          dark={scheme === 'dark'}
          block={shieldStateAt(visit.url, settings) === 'blocking'}
          onEvent={(event) => onEvent(visit.loadId, event)}
          handle={isCovered ? undefined : currentPage}
        />
      </View>
    );
  });
}

// A keyboard could still reach a frame that was merely transparent.
const covered = Platform.select<ViewStyle>({
  web: { visibility: 'hidden' } as ViewStyle,
  default: { opacity: 0, pointerEvents: 'none' },
});
