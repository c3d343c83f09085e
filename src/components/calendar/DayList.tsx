import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import type { AgendaEntry, DayAgenda } from '../../domain/dayAgenda';
import { formatDuration, joinTexts } from '../../domain/textFormat';
import { useBookSession } from '../../hooks/useBookSession';
import { useDetailNavigation } from '../../hooks/useDetailNavigation';
import { useFormatters } from '../../store/environmentStore';
import { colors } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Card, RowGroup } from '../common/Card';
import { IconCircle } from '../common/IconCircle';
import { Text } from '../common/Text';
import { SessionRow } from '../sessions/SessionRow';

const MARKER_LABELS = { now: 'On now', next: 'Next' };

function AgendaRow({
  session,
  startsOnEarlierDay,
  marker,
}: Pick<AgendaEntry, 'session'> & Partial<AgendaEntry>): ReactElement {
  const { formatTime } = useFormatters();
  const { openDetail } = useDetailNavigation();
  const endText = formatTime(session.end);
  return (
    <RowGroup>
      <SessionRow
        session={session}
        timeLines={
          startsOnEarlierDay
            ? [`until\n${endText}`, 'overnight']
            : [formatTime(session.start), endText]
        }
        subtitle={joinTexts([session.clientName, session.location])}
        marker={marker ? MARKER_LABELS[marker] : undefined}
        onPress={() => openDetail({ kind: 'session', id: session.id })}
      />
    </RowGroup>
  );
}

export function DayList({ agenda }: { agenda: DayAgenda }): ReactElement {
  const bookSession = useBookSession();
  const { dateKey, entries, cancelledSessions } = agenda;

  return (
    <View className="gap-2">
      {entries.length === 0 && (
        <Card>
          <View className="flex-row items-center gap-3">
            <IconCircle name="sunny" color={colors.success} />
            <View className="flex-1">
              <Text weight="semibold">This day is free</Text>
              <Text variant="small" tone="textSecondary">
                Nothing is booked.
              </Text>
            </View>
          </View>
          <Button
            variant="secondary"
            label="Book this day"
            onPress={() => bookSession({ date: dateKey })}
          />
        </Card>
      )}
      {entries.map((entry) => (
        <Fragment key={entry.session.id}>
          {entry.freeMinutesBefore > 0 && (
            <Text variant="caption" tone="textMuted" className="pl-[107px]">
              {formatDuration(entry.freeMinutesBefore)} free
            </Text>
          )}
          <AgendaRow {...entry} />
        </Fragment>
      ))}
      {cancelledSessions.map((session) => (
        <AgendaRow key={session.id} session={session} />
      ))}
    </View>
  );
}
