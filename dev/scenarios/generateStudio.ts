import { addDays } from 'date-fns/addDays';

import type { Timestamp } from '../../src/domain/records';
import { createRandom, type Random } from './random';
import type { Scenario } from './scenario';
import {
  buildClient,
  buildPayments,
  buildSession,
  convertClientToContact,
  type PaymentProgress,
  type StudioSession,
  type TypeName,
} from './studioBuilders';

const SESSIONS_PER_DAY = 1.4;
const DAYS_BOOKED_AHEAD = 270;
const TYPE_DISTRIBUTION: TypeName[] = [
  'Wedding',
  'Family',
  'Family',
  'Family',
  'Engagement',
  'Other',
];
const GIVEN_NAMES =
  'Ada Amir Beatriz Callum Chloé Dmitri Elif Farah Gustav Hana Ines Jamal Keiko Lucía Maya Marek Nia Óscar Priya Quentin Rosa Søren Tomi Uma Vera Wei Ximena Yusuf Zoë'.split(
    ' ',
  );
const FAMILY_NAMES =
  'Abara Álvarez Bellini Brandt Chen Dubois Eriksen Ferreira García Haddad Ito Jensen Kowalski Lindqvist Müller Nguyen O’Neill Okafor Patel Quinn Rossi Singh Tanaka Usman Volkov Walsh Yilmaz Zhang'.split(
    ' ',
  );

interface StudioOptions {
  sessionCount: number;
  seed: number;
  now: Timestamp;
}

function pickPaymentProgress(
  session: StudioSession,
  now: Timestamp,
  random: Random,
): PaymentProgress {
  if (Date.parse(session.start) > now) return random.pickItem(['deposit', 'deposit', 'unpaid']);
  return random.pickInteger(1, 100) <= 3 ? 'deposit' : 'paid';
}

/**
 * Every size has the same number of sessions a month, so a larger studio has a longer history.
 * It has one client and one device contact for every two sessions.
 */
export function generateStudio({ sessionCount, seed, now }: StudioOptions): Scenario {
  const random = createRandom(seed);
  const clientCount = Math.ceil(sessionCount / 2);

  // Generated first, so that one seed gives the same recent schedule at every size.
  const sessions = Array.from({ length: sessionCount }, (_, index): StudioSession => {
    const dayOffset =
      DAYS_BOOKED_AHEAD - Math.floor(index / SESSIONS_PER_DAY) - random.pickInteger(0, 3);
    return {
      ...buildSession(
        `session-${index + 1}`,
        random.pickItem(TYPE_DISTRIBUTION),
        addDays(now, dayOffset),
        random,
      ),
      clientId: `client-${(random.pickInteger(0, 2 ** 24 - 1) % clientCount) + 1}`,
      status: random.pickInteger(1, 25) === 1 ? 'cancelled' : 'scheduled',
    };
  });
  const people = Array.from({ length: clientCount * 2 }, (_, index) =>
    buildClient(`${random.pickItem(GIVEN_NAMES)} ${random.pickItem(FAMILY_NAMES)}`, index, random),
  );

  return {
    clients: people.slice(0, clientCount),
    contacts: people.slice(clientCount).map(convertClientToContact),
    sessions,
    payments: sessions.flatMap((session) =>
      buildPayments(session, pickPaymentProgress(session, now, random), now, random),
    ),
    reminders: sessions.map(({ id }) => ({ sessionId: id, daysBefore: 1 })),
  };
}
