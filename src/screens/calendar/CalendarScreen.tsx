import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { DayHeader } from '../../components/calendar/DayHeader';
import { DayList } from '../../components/calendar/DayList';
import { MonthGrid } from '../../components/calendar/MonthGrid';
import { MonthHeader } from '../../components/calendar/MonthHeader';
import { MonthLegend } from '../../components/calendar/MonthLegend';
import { TallMonthGrid } from '../../components/calendar/TallMonthGrid';
import { QueryContent } from '../../components/common/QueryContent';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { useDisplayedMonth, type DisplayedMonth } from '../../hooks/useCalendarQueries';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';

const DAY_HEADER_INDEX = 2;

function CalendarContent({ month, agenda }: DisplayedMonth): ReactElement {
  const isWideLayout = useIsWideLayout();
  const [chosenTypeId, setChosenTypeId] = useState<string | null>(null);
  // A month without the chosen type has no chip that could turn the highlight off.
  const highlightedTypeId = month.typeCounts.some(({ typeId }) => typeId === chosenTypeId)
    ? chosenTypeId
    : null;
  const legend = (
    <MonthLegend
      typeCounts={month.typeCounts}
      highlightedTypeId={highlightedTypeId}
      onHighlight={setChosenTypeId}
    />
  );

  return (
    <>
      <View className="gap-2 px-gutter pb-1 pt-2.5">
        <MonthHeader monthKey={month.monthKey} />
        <SyncBanner />
        {isWideLayout && legend}
      </View>
      {isWideLayout ? (
        <TallMonthGrid month={month} highlightedTypeId={highlightedTypeId} />
      ) : (
        <ScrollView stickyHeaderIndices={[DAY_HEADER_INDEX]}>
          <View className="px-[1.8%]">
            <MonthGrid month={month} highlightedTypeId={highlightedTypeId} tallCellHeight={null} />
          </View>
          <View className="px-gutter">{legend}</View>
          <View>
            <DayHeader agenda={agenda} />
          </View>
          <View className="px-gutter pb-gutter pt-0.5">
            <DayList agenda={agenda} />
          </View>
        </ScrollView>
      )}
    </>
  );
}

export function CalendarScreen(): ReactElement {
  const query = useDisplayedMonth();
  const isSettled = query.data !== undefined || query.isError;

  // This is the first screen, so launch goes from the splash straight to its content.
  useEffect(() => {
    if (isSettled) hideSplashScreen();
  }, [isSettled]);

  return (
    <QueryContent query={query}>
      {(displayedMonth) => <CalendarContent {...displayedMonth} />}
    </QueryContent>
  );
}
