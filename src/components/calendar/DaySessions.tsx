import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { SessionSummary } from '../../domain/session';
import { applyOpacity } from '../../theme/tokens';
import { ColorDot } from '../common/ColorDot';
import { Text } from '../common/Text';

const MAX_VISIBLE_SESSIONS = 3;
const DIMMED_OPACITY = 0.35;
const FULL_NAME_MIN_WINDOW_WIDTH = 1080;
const COMPACT_COUNT_STYLE = { fontSize: 10, lineHeight: 12 };

interface DaySessionsProps {
  sessions: SessionSummary[];
  highlightedTypeId: string | null;
}

function isDimmed(session: SessionSummary, highlightedTypeId: string | null): boolean {
  return highlightedTypeId !== null && session.typeId !== highlightedTypeId;
}

function getDotColor(session: SessionSummary, highlightedTypeId: string | null): string {
  return isDimmed(session, highlightedTypeId)
    ? applyOpacity(session.typeColor, DIMMED_OPACITY)
    : session.typeColor;
}

/** Takes the highlighted type's colour when that type is among the sessions that it counts. */
function OverflowCount({
  sessions,
  highlightedTypeId,
  isCompact,
}: DaySessionsProps & { isCompact?: boolean }): ReactElement | null {
  const overflowSessions = sessions.slice(MAX_VISIBLE_SESSIONS);
  if (overflowSessions.length === 0) return null;
  return (
    <Text
      variant="caption"
      weight="semibold"
      tone="textSecondary"
      color={overflowSessions.find(({ typeId }) => typeId === highlightedTypeId)?.typeColor}
      allowFontScaling={false}
      style={isCompact ? COMPACT_COUNT_STYLE : undefined}
    >
      +{overflowSessions.length}
    </Text>
  );
}

export function SessionDots(props: DaySessionsProps): ReactElement {
  return (
    <View className="h-3 flex-row items-center gap-0.5">
      {props.sessions.slice(0, MAX_VISIBLE_SESSIONS).map((session) => (
        <ColorDot key={session.id} size={6} color={getDotColor(session, props.highlightedTypeId)} />
      ))}
      <OverflowCount {...props} isCompact />
    </View>
  );
}

function getShortName(clientName: string): string | undefined {
  return clientName.replace(/^the /i, '').split(' ')[0];
}

export function SessionNames(props: DaySessionsProps): ReactElement {
  const fitsFullName = useWindowDimensions().width >= FULL_NAME_MIN_WINDOW_WIDTH;
  return (
    <View className="gap-0.5 self-stretch pl-1.5 pt-0.5">
      {props.sessions.slice(0, MAX_VISIBLE_SESSIONS).map((session) => (
        <View key={session.id} className="flex-row items-center gap-1">
          <ColorDot size={6} color={getDotColor(session, props.highlightedTypeId)} />
          <Text
            variant="caption"
            tone={isDimmed(session, props.highlightedTypeId) ? 'textMuted' : 'textPrimary'}
            numberOfLines={1}
            allowFontScaling={false}
            className="flex-1"
          >
            {fitsFullName ? session.clientName : getShortName(session.clientName)}
          </Text>
        </View>
      ))}
      <View className="pl-2.5">
        <OverflowCount {...props} />
      </View>
    </View>
  );
}
