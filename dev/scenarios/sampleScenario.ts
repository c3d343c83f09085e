import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { addMonths } from 'date-fns/addMonths';
import { isSameDay } from 'date-fns/isSameDay';
import { nextSaturday } from 'date-fns/nextSaturday';
import { setHours } from 'date-fns/setHours';
import { startOfMonth } from 'date-fns/startOfMonth';

import { toDateKey } from '../../src/domain/dateKey';
import type { Timestamp } from '../../src/domain/records';
import { createRandom, type Random } from './random';
import type { Scenario, ScenarioClient, ScenarioSession } from './scenario';
import {
  buildClient,
  buildContactDetails,
  buildPayments,
  buildSession,
  convertClientToContact,
  type PaymentProgress,
  type TypeName,
} from './studioBuilders';

const COUPLES = [
  ['Maya Lindqvist', 'Daniel Osei'],
  ['Lucía Álvarez', 'Ben Whitaker'],
  ['Chiara Bellini', 'Noor Rahimi'],
  ['Rima Haddad', 'Theo Marsh'],
  ['Priya Raman', 'Sam Keller'],
  ['Tomi Adeyemi', 'Alex Duval'],
  ['Iva Novak', 'Callum Reid'],
  ['Wei Chen', 'Hannah Frost'],
  ['Siobhán O’Neill', 'Mateo Ruiz'],
  ['Grace Mbeki', 'Oliver Stone'],
  ['Zoë Vandenberg', 'Kai Nakamura'],
  ['Farah Siddiqui', 'Leo Moreau'],
] as const;

const FAMILIES = [
  'Ada Abara',
  'Eve Byrne',
  'Max Cole',
  'Dana Whitfield',
  'Hugo Ferreira',
  'Yasmin Karimi',
  'Owen Pritchard',
  'Bianca Russo',
  'Sofia Petrov',
  'Carmen Ortiz',
  'Anders Holm',
  'Elena Marino',
  'Ngozi Okafor',
  'Jonas Brandt',
  'Rosa Castillo',
  'Marcus Bell',
  'Mei Tanaka',
  'Ken Ito',
  'Amara Singh',
  'Tessa Quinn',
  'Victor Laurent',
  'Beatriz Lima',
  'Naomi Feld',
  'Paul Sorensen',
  'Jada Thompson',
  'Arjun Mehta',
];

const OTHER_CONTACTS = [
  'Aisha Bello',
  'Bruno Costa',
  'Clara Weiss',
  'Émile Girard',
  'Freya Nilsen',
  'Gabriel Soto',
  'Imogen Hart',
  'Jun Sato',
  'Nadia Volkov',
  'Oscar Lund',
  'Ruth Adler',
  'Uma Patel',
];

interface SampleBooking extends ScenarioSession {
  clientName: string;
  typeName: TypeName;
  day: Date;
  /** `HH:mm`; defaults to one of the type's usual times. */
  time?: string;
  /** Defaults to `paid` for a past session and `deposit` for a future one. */
  progress?: PaymentProgress;
}

function getFirstSaturday(now: Timestamp, monthOffset: number): Date {
  return nextSaturday(addDays(startOfMonth(addMonths(now, monthOffset)), -1));
}

function buildWedding(
  [clientName, partnerName]: (typeof COUPLES)[number],
  day: Date,
): SampleBooking {
  const title = `${clientName.split(' ')[0]} & ${partnerName.split(' ')[0]}`;
  return { clientName, typeName: 'Wedding', day, title };
}

/** Covers every payment state, an overnight wedding, mini sessions, a cancellation and a conflict. */
function listCurrentMonthBookings(now: Timestamp): SampleBooking[] {
  const getDay = (dayOffset: number): Date => addDays(getFirstSaturday(now, 0), dayOffset);
  const miniSessions = FAMILIES.slice(0, 12).map((clientName, index): SampleBooking => ({
    clientName,
    typeName: 'Family',
    day: getDay(15),
    start: addMinutes(setHours(getDay(15), 10), index * 30).toISOString(),
    title: 'Mini session',
    durationMin: 20,
    location: 'The studio',
    totalPrice: 15000,
    depositAmount: 5000,
    progress: index % 4 === 3 ? 'deposit' : 'paid',
  }));

  return [
    { ...buildWedding(COUPLES[1], getDay(0)), progress: 'deposit' },
    { clientName: 'Jonas Brandt', typeName: 'Family', day: getDay(1), progress: 'overpaid' },
    { clientName: 'Wei Chen', typeName: 'Engagement', day: getDay(3) },
    {
      clientName: 'Fern & Co.',
      typeName: 'Other',
      day: getDay(5),
      title: 'Team headshots',
      progress: 'unpaid',
    },
    {
      clientName: 'Ngozi Okafor',
      typeName: 'Family',
      day: getDay(7),
      time: '09:00',
      title: 'Family portraits',
      location: 'Laurelhurst Park',
      progress: 'paid',
    },
    {
      ...buildWedding(COUPLES[0], getDay(7)),
      time: '14:00',
      location: 'Willow Barn',
      totalPrice: 420000,
      depositAmount: 120000,
      progress: 'deposit',
      notes:
        'First look at 2:30 by the orchard. Family groups straight after the ceremony; Daniel’s grandmother needs a chair.',
    },
    { clientName: 'Tomi Adeyemi', typeName: 'Engagement', day: getDay(10) },
    {
      clientName: 'Marcus Bell',
      typeName: 'Family',
      day: getDay(12),
      status: 'cancelled',
      progress: 'deposit',
    },
    { ...buildWedding(COUPLES[2], getDay(14)), time: '13:00' },
    {
      clientName: 'Rosa Castillo',
      typeName: 'Family',
      day: getDay(14),
      time: '12:00',
      title: 'Three generations',
      durationMin: 90,
      progress: 'paid',
      notes: 'Second shooter covers the start of the wedding.',
    },
    ...miniSessions,
    { clientName: 'Iva Novak', typeName: 'Engagement', day: getDay(18), progress: 'unpaid' },
    {
      clientName: 'Ken Ito',
      typeName: 'Other',
      day: getDay(19),
      title: 'Album review',
      totalPrice: 0,
    },
    { ...buildWedding(COUPLES[3], getDay(21)), time: '15:00', durationMin: 600 },
  ];
}

/** Each entry lists days, counted from the month's first Saturday, that no other entry uses. */
const PORTRAIT_SLOTS: [TypeName, number[]][] = [
  ['Family', [1, 2]],
  ['Engagement', [3, 4, 5, 6]],
  ['Family', [8, 10]],
  ['Other', [11, 12]],
  ['Family', [13, 15]],
  ['Family', [17, 18]],
  ['Family', [19, 20]],
];

function listOtherMonthBookings(now: Timestamp, random: Random): SampleBooking[] {
  const monthOffsets = [1, 2, 3, 4, 5, -1, -2, -3];
  return COUPLES.slice(4).flatMap((couple, index) => {
    const saturday = getFirstSaturday(now, monthOffsets[index] ?? 0);
    const portraitSessions = PORTRAIT_SLOTS.map(([typeName, dayOffsets]): SampleBooking => ({
      typeName,
      clientName:
        typeName === 'Engagement' ? random.pickItem(COUPLES)[0] : random.pickItem(FAMILIES),
      day: addDays(saturday, random.pickItem(dayOffsets)),
    }));
    return [
      buildWedding(couple, addDays(saturday, random.pickItem([0, 7, 14, 21]))),
      ...portraitSessions,
    ];
  });
}

/** Gives the first screen something to show on any date. */
function ensureBookingToday(bookings: SampleBooking[], now: Timestamp): SampleBooking[] {
  if (bookings.some(({ day, status }) => isSameDay(day, now) && status !== 'cancelled'))
    return bookings;
  return [
    ...bookings,
    { clientName: 'Mei Tanaka', typeName: 'Family', day: new Date(now), time: '16:00' },
  ];
}

function buildSampleClients(random: Random): ScenarioClient[] {
  const names = [...COUPLES.map(([name]) => name), ...FAMILIES, 'Fern & Co.'];
  const clients = names.map((name, index) => {
    const partnerName = COUPLES[index]?.[1];
    const secondaryContact = partnerName && {
      name: partnerName,
      ...buildContactDetails(partnerName, 60 + index),
    };
    return { ...buildClient(name, index, random), secondaryContact };
  });
  return [
    ...clients,
    {
      id: 'client-enquiry',
      name: 'Lena Park',
      email: 'lena.park@example.com',
      notes: 'Asked about a spring maternity session. Prefers e-mail.',
    },
  ];
}

/** A studio of 40 clients and about 90 sessions, dated around the month of `now`. */
export function buildSampleScenario(now: Timestamp): Scenario {
  const random = createRandom(7);
  const clients = buildSampleClients(random);
  const bookings = [...listCurrentMonthBookings(now), ...listOtherMonthBookings(now, random)];

  const records = ensureBookingToday(bookings, now).map(
    ({ clientName, day, time, progress, ...fields }, index) => {
      const session = {
        ...buildSession(`session-${index + 1}`, fields.typeName, day, random),
        ...(time && { start: `${toDateKey(day)}T${time}` }),
        ...fields,
        clientId: clients.find(({ name }) => name === clientName)?.id,
      };
      const defaultProgress = Date.parse(session.start) < now ? 'paid' : 'deposit';
      return {
        session,
        payments: buildPayments(session, progress ?? defaultProgress, now, random),
      };
    },
  );
  const sessions = records.map(({ session }) => session);
  const otherContacts = OTHER_CONTACTS.map((name, index) => buildClient(name, 80 + index, random));

  return {
    clients,
    sessions,
    payments: records.flatMap(({ payments }) => payments),
    reminders: sessions.map(({ id }) => ({ sessionId: id, daysBefore: 1 })),
    contacts: [...otherContacts, ...clients.slice(0, 2)].map(convertClientToContact),
    settings: { defaultReminder: { days: 1, hours: 0 } },
  };
}
