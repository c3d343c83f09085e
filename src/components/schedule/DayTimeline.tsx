import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { filterByInterval } from '../../domain/calendarDays';
import type { ColoredInterval } from '../../domain/calendarYear';
import { getDayInterval } from '../../domain/dateKey';
import type { DateKey } from '../../domain/records';
import type { SessionSummary } from '../../domain/session';
import type { TimeInterval } from '../../domain/timeInterval';
import { createTimelineScale } from '../../domain/timelineScale';
import { useFormatters } from '../../store/environmentStore';
import { applyOpacity, colors } from '../../theme/tokens';
import { Text } from '../common/Text';

const TRACK_STYLE = { backgroundColor: applyOpacity(colors.textPrimary, 0.07) };
const BAR_CLASS = 'absolute h-3.5 rounded-[5px]';

interface DayTimelineProps {
  dateKey: DateKey;
  /** May include other days' sessions. */
  sessions: SessionSummary[];
  /** Drawn on a second line, with its overlaps outlined. */
  draft?: ColoredInterval;
}

/** Hidden from screen readers: the text beside it gives the same times. */
export function DayTimeline({ dateKey, sessions, draft }: DayTimelineProps): ReactElement {
  const { formatHour } = useFormatters();
  const day = getDayInterval(dateKey);
  const visibleSessions = filterByInterval(sessions, {
    ...day,
    end: Math.max(day.end, draft?.end ?? day.end),
  });
  const { ticks, getFraction } = createTimelineScale(dateKey, visibleSessions, draft);

  function getPosition({ start, end }: TimeInterval): ViewStyle {
    return { left: `${getFraction(start) * 100}%`, right: `${(1 - getFraction(end)) * 100}%` };
  }

  return (
    <View aria-hidden className="py-1">
      <View className="h-3.5 rounded-[5px]" style={TRACK_STYLE}>
        {visibleSessions.map((session) => (
          <View
            key={session.id}
            className={BAR_CLASS}
            style={[getPosition(session), { backgroundColor: session.typeColor }]}
          />
        ))}
      </View>
      {draft && (
        <View className="mt-1 h-3.5">
          <View
            className={BAR_CLASS}
            style={[getPosition(draft), { backgroundColor: draft.typeColor }]}
          />
          {filterByInterval(visibleSessions, draft).map(({ id, start, end }) => (
            <View
              key={id}
              className="absolute -bottom-0.5 -top-5 -mx-px rounded-[5px] border border-textPrimary"
              style={getPosition({
                start: Math.max(start, draft.start),
                end: Math.min(end, draft.end),
              })}
            />
          ))}
        </View>
      )}
      <View className="mt-1.5 h-4">
        {ticks.map((tick) => (
          <Text
            key={tick}
            variant="caption"
            tone="textMuted"
            allowFontScaling={false}
            className="absolute -ml-6 w-12 text-center"
            style={{ left: `${getFraction(tick) * 100}%` }}
          >
            {formatHour(tick)}
          </Text>
        ))}
      </View>
    </View>
  );
}
