import { useState, type ReactElement } from 'react';

import { summarizeClientActivity } from '../../domain/clientActivity';
import type { SessionSummary } from '../../domain/session';
import { useBookSession } from '../../hooks/useBookSession';
import { useDetailNavigation } from '../../hooks/useDetailNavigation';
import { useFormatAmount } from '../../hooks/useSettings';
import { useNow } from '../../store/environmentStore';
import { Card, RowGroup } from '../common/Card';
import { Figure, FigureRow } from '../common/Figure';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { DatedSessionRow } from '../sessions/DatedSessionRow';

const PAGE_SIZE = 10;

interface ClientSessionsProps {
  clientId: string;
  /** In start order. */
  sessions: SessionSummary[];
}

/** A client's totals, and their sessions with the latest first. */
export function ClientSessions({ clientId, sessions }: ClientSessionsProps): ReactElement {
  const { pushDetail } = useDetailNavigation();
  const bookSession = useBookSession();
  const formatAmount = useFormatAmount();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const { outstandingAmount, receivedAmount } = summarizeClientActivity(sessions, useNow());

  return (
    <>
      <Card>
        <FigureRow>
          <Figure
            label="Total owed"
            value={formatAmount(outstandingAmount)}
            tone={outstandingAmount > 0 ? 'accent' : undefined}
          />
          <Figure label="Received" value={formatAmount(receivedAmount)} />
          <Figure label="Sessions" value={String(sessions.length)} />
        </FigureRow>
      </Card>
      <Section
        title="Sessions"
        action={{ label: 'Book session', onPress: () => bookSession({ clientId }) }}
      >
        <RowGroup>
          {sessions.length === 0 && (
            <Row icon="camera-outline" tone="textSecondary" title="No sessions yet" />
          )}
          {sessions
            .slice(-visibleCount)
            .reverse()
            .map((session) => (
              <DatedSessionRow
                key={session.id}
                session={session}
                subtitle={session.location}
                onPress={() => pushDetail({ kind: 'session', id: session.id })}
              />
            ))}
          {sessions.length > visibleCount && (
            <Row
              tone="accent"
              title="Show earlier sessions"
              onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
            />
          )}
        </RowGroup>
      </Section>
    </>
  );
}
