import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DayHeader } from '../../components/calendar/DayHeader';
import { DayList } from '../../components/calendar/DayList';
import { Card } from '../../components/common/Card';
import { Section } from '../../components/common/Section';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { DayTimeline } from '../../components/schedule/DayTimeline';
import { useDisplayedMonth } from '../../hooks/useCalendarQueries';

/** The selected day, beside the month in a wide window. */
export function CalendarDayPane(): ReactElement | null {
  const { data, isError } = useDisplayedMonth();
  if (!data || isError) return null;
  const { agenda } = data;

  return (
    <View className="flex-1 pt-1">
      <DayHeader agenda={agenda} />
      <ScrollContent key={agenda.dateKey}>
        <DayList agenda={agenda} />
        {agenda.entries.length > 0 && (
          <Section title="Day at a glance">
            <Card>
              <DayTimeline
                dateKey={agenda.dateKey}
                sessions={agenda.entries.map(({ session }) => session)}
              />
            </Card>
          </Section>
        )}
      </ScrollContent>
    </View>
  );
}
