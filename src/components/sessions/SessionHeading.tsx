import type { ReactElement } from 'react';
import { View } from 'react-native';

import { endsOnLaterDay } from '../../domain/dateKey';
import type { Timestamp } from '../../domain/records';
import { getEffectiveStatus, type SessionSummary } from '../../domain/session';
import { formatDuration, formatRelativeDay, joinTexts } from '../../domain/textFormat';
import { useFormatters, useNow } from '../../store/environmentStore';
import { colors } from '../../theme/tokens';
import type { PillProps } from '../common/Pill';
import { Text } from '../common/Text';
import { COMPLETED_BADGE, CONFLICT_BADGE, getTypeBadge, SessionBadges } from './SessionBadges';

const LONG_TITLE_LENGTH = 36;

function getStatusBadge(session: SessionSummary, now: Timestamp): PillProps {
  switch (getEffectiveStatus(session, now)) {
    case 'cancelled':
      return { label: 'Cancelled', color: colors.danger };
    case 'completed':
      return COMPLETED_BADGE;
    case 'scheduled':
      return session.start <= now
        ? { label: 'On now', color: colors.accent }
        : { label: formatRelativeDay(session.start, now) };
  }
}

export function SessionHeading({ session }: { session: SessionSummary }): ReactElement {
  const now = useNow();
  const { formatMediumDate, formatTimeRange } = useFormatters();
  const { displayTitle, start, durationMin, hasConflict } = session;
  const timeText = joinTexts(
    [formatTimeRange(session), endsOnLaterDay(session) && 'next day'],
    ' ',
  );

  return (
    <View className="gap-1 pb-1">
      <SessionBadges
        badges={[
          getTypeBadge(session),
          getStatusBadge(session, now),
          ...(hasConflict ? [CONFLICT_BADGE] : []),
        ]}
      />
      <Text
        role="heading"
        variant={displayTitle.length > LONG_TITLE_LENGTH ? 'title' : 'display'}
        className="mt-1"
      >
        {displayTitle}
      </Text>
      <Text tone="textSecondary">
        {joinTexts([formatMediumDate(start), timeText, formatDuration(durationMin)])}
      </Text>
    </View>
  );
}
