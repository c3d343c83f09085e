import { useState, type ReactElement } from 'react';

import { EmptyState } from '../../components/common/EmptyState';
import { GroupedList } from '../../components/common/GroupedList';
import { IconButton } from '../../components/common/IconButton';
import { QueryContent } from '../../components/common/QueryContent';
import { SearchField } from '../../components/common/SearchField';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { TabHeader } from '../../components/layout/TabHeader';
import { DatedSessionRow } from '../../components/sessions/DatedSessionRow';
import type { ScheduleSegment } from '../../domain/session';
import { getMonthSectionTitle, getUpcomingSectionTitle } from '../../domain/sessionSections';
import { formatCount, joinTexts } from '../../domain/textFormat';
import { useBookSession } from '../../hooks/useBookSession';
import { useDetailNavigation } from '../../hooks/useDetailNavigation';
import { useSearch, type Search } from '../../hooks/useSearch';
import { useSegmentCounts, useSessionList } from '../../hooks/useSessionQueries';
import { useFormatters, useLocale, useNow } from '../../store/environmentStore';

const SEGMENTS = ['upcoming', 'past'] as const;
const SEGMENT_LABELS: Record<ScheduleSegment, string> = { upcoming: 'Upcoming', past: 'Past' };

interface EmptySegmentProps {
  segment: ScheduleSegment;
  counts: Record<ScheduleSegment, number>;
  search: Search;
  onSelectSegment: (segment: ScheduleSegment) => void;
}

function EmptySegment({
  segment,
  counts,
  search,
  onSelectSegment,
}: EmptySegmentProps): ReactElement {
  const bookSession = useBookSession();
  const otherSegment = segment === 'upcoming' ? 'past' : 'upcoming';
  const otherLabel = SEGMENT_LABELS[otherSegment];
  const otherCount = counts[otherSegment];
  const showOtherSegment = {
    label: `Show ${otherLabel}`,
    onPress: () => onSelectSegment(otherSegment),
  };

  if (search.terms.length > 0 && otherCount > 0) {
    return (
      <EmptyState
        icon="search-outline"
        title={`${formatCount(otherCount, 'match', 'matches')} in ${otherLabel}`}
        message={`No ${segment} session matches your search.`}
        action={showOtherSegment}
      />
    );
  }
  if (search.terms.length > 0) {
    return (
      <EmptyState
        icon="search-outline"
        title="No sessions found"
        message="Try a client's name or a word from the title."
        action={{ label: 'Show all sessions', onPress: () => search.setQuery('') }}
      />
    );
  }
  if (otherCount === 0) {
    return (
      <EmptyState
        icon="aperture-outline"
        title="Your season starts here"
        message="Book a shoot and keep its time, place and payments together."
        action={{ label: 'No sessions yet — add your first', onPress: bookSession }}
      />
    );
  }
  if (segment === 'upcoming') {
    return (
      <EmptyState
        icon="aperture-outline"
        title="Nothing coming up"
        message="Your next booking will appear here."
        action={{ label: 'Book session', onPress: bookSession }}
      />
    );
  }
  return (
    <EmptyState
      icon="time-outline"
      title="No past sessions"
      message="Finished and cancelled sessions will appear here."
      action={showOtherSegment}
    />
  );
}

export function SessionsScreen(): ReactElement {
  const now = useNow();
  const formatters = useFormatters();
  const { firstWeekday } = useLocale();
  const { openDetail } = useDetailNavigation();
  const bookSession = useBookSession();
  const search = useSearch();
  const [segment, setSegment] = useState<ScheduleSegment>('upcoming');
  const counts = useSegmentCounts(search.terms);
  const list = useSessionList(segment, search.terms);
  const unfilteredCounts = useSegmentCounts([]);
  const hasNoSessions = unfilteredCounts?.upcoming === 0 && unfilteredCounts.past === 0;

  return (
    <>
      <TabHeader
        title="Sessions"
        action={
          <IconButton variant="primary" icon="add" label="Add session" onPress={bookSession} />
        }
      >
        {!hasNoSessions && (
          <>
            <SearchField search={search} label="Search sessions" placeholder="Client or title" />
            <SegmentedControl
              options={SEGMENTS.map((value) => ({
                value,
                label: joinTexts([SEGMENT_LABELS[value], counts?.[value].toString()]),
              }))}
              selectedValue={segment}
              onChange={setSegment}
            />
          </>
        )}
      </TabHeader>
      <QueryContent query={list}>
        {({ listName, sessions }) =>
          sessions.length === 0 ? (
            counts?.[segment] === 0 && (
              <EmptySegment
                segment={segment}
                counts={counts}
                search={search}
                onSelectSegment={setSegment}
              />
            )
          ) : (
            <GroupedList
              items={sessions}
              resetKey={`${listName} ${search.terms.join(' ')}`}
              getSectionTitle={({ start }) =>
                listName === 'upcoming'
                  ? getUpcomingSectionTitle(start, now, formatters, firstWeekday)
                  : getMonthSectionTitle(start, now, formatters)
              }
              renderRow={(session) => (
                <DatedSessionRow
                  session={session}
                  subtitle={session.clientName}
                  onPress={() => openDetail({ kind: 'session', id: session.id })}
                />
              )}
              onEndReached={list.loadNextPage}
            />
          )
        }
      </QueryContent>
    </>
  );
}
