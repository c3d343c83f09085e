import type { ReactElement } from 'react';

import type { SessionSummary } from '../../domain/session';
import { useFormatters } from '../../store/environmentStore';
import { SessionRow } from './SessionRow';

interface DatedSessionRowProps {
  session: SessionSummary;
  subtitle: string | null;
  onPress: () => void;
}

/** A session in a list that spans several days. */
export function DatedSessionRow(props: DatedSessionRowProps): ReactElement {
  const { formatShortDate, formatTime } = useFormatters();
  const { start } = props.session;
  return <SessionRow {...props} timeLines={[formatShortDate(start), formatTime(start)]} />;
}
