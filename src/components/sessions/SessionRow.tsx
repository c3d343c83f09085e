import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { SessionSummary } from '../../domain/session';
import { joinTexts } from '../../domain/textFormat';
import { useIsSelectedInPane } from '../../hooks/useDetailNavigation';
import { useFormatAmount } from '../../hooks/useSettings';
import { colors } from '../../theme/tokens';
import { SELECTED_ROW_STYLE } from '../common/Row';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import {
  COMPLETED_BADGE,
  CONFLICT_BADGE,
  getPaymentBadge,
  getTypeBadge,
  SessionBadges,
} from './SessionBadges';

const ROW_CLASS = 'flex-row gap-3 py-3 pl-4 pr-3';
const TIME_COLUMN_WIDTH = 68;
const TIME_COLUMN_MAX_SCALE = 1.4;

interface SessionRowProps {
  session: SessionSummary;
  /** The two lines of the leading column: start and end, or date and start. */
  timeLines: [string, string];
  subtitle: string | null;
  /** An accent label below the times, such as `Next`. */
  marker?: string;
  onPress?: () => void;
}

export function SessionRow({
  session,
  timeLines,
  subtitle,
  marker,
  onPress,
}: SessionRowProps): ReactElement {
  const formatAmount = useFormatAmount();
  const isSelected = useIsSelectedInPane(session.id);
  const { fontScale } = useWindowDimensions();
  const isCancelled = session.status === 'cancelled';
  const titleTone = isCancelled ? 'textMuted' : 'textPrimary';
  const badges = [
    getTypeBadge(session),
    getPaymentBadge(session, formatAmount),
    ...(session.status === 'completed' ? [COMPLETED_BADGE] : []),
    ...(session.hasConflict ? [CONFLICT_BADGE] : []),
  ];

  const content = (
    <>
      <View
        className="-mr-1 pt-px"
        style={{ width: TIME_COLUMN_WIDTH * Math.min(fontScale, TIME_COLUMN_MAX_SCALE) }}
      >
        <Text
          variant="small"
          weight="semibold"
          tone={titleTone}
          maxFontSizeMultiplier={TIME_COLUMN_MAX_SCALE}
        >
          {timeLines[0]}
        </Text>
        <Text
          variant="caption"
          weight="regular"
          tone="textMuted"
          isTabular
          maxFontSizeMultiplier={TIME_COLUMN_MAX_SCALE}
        >
          {timeLines[1]}
        </Text>
        {marker ? (
          <Text
            variant="caption"
            weight="bold"
            tone="accent"
            className="mt-1.5"
            maxFontSizeMultiplier={TIME_COLUMN_MAX_SCALE}
          >
            {marker}
          </Text>
        ) : null}
      </View>
      <View
        className="w-[3px] rounded-full"
        style={{ backgroundColor: isCancelled ? colors.border : session.typeColor }}
      />
      <View className="flex-1 gap-1.5">
        <View>
          <Text weight="semibold" tone={titleTone} numberOfLines={2}>
            {session.displayTitle}
          </Text>
          {subtitle ? (
            <Text
              variant="small"
              tone={isCancelled ? 'textMuted' : 'textSecondary'}
              numberOfLines={2}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        <SessionBadges badges={badges} />
      </View>
    </>
  );

  if (!onPress)
    return (
      <View accessible className={ROW_CLASS}>
        {content}
      </View>
    );
  const badgeLabels = badges.map(({ label }) => label);
  return (
    <Touchable
      label={joinTexts(
        [session.displayTitle, subtitle, ...timeLines, marker, ...badgeLabels],
        ', ',
      )}
      className={ROW_CLASS}
      style={isSelected ? SELECTED_ROW_STYLE : undefined}
      onPress={onPress}
    >
      {content}
    </Touchable>
  );
}
