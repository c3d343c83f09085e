import { subDays } from 'date-fns/subDays';

import { toDateKey } from '../../src/domain/dateKey';
import type { Timestamp } from '../../src/domain/records';
import { normalizeText } from '../../src/domain/search';
import type { Random } from './random';
import type { ScenarioClient, ScenarioContact, ScenarioPayment, ScenarioSession } from './scenario';

const STREETS = ['Alder Court', 'Hawthorne Blvd', 'Juniper Lane', 'Fremont St', 'Larch Way'];
const TOWNS = ['Portland', 'Beaverton', 'Lake Oswego', 'Hood River', 'Milwaukie'];
const AREA_CODES = ['503', '971', '541', '360'];
const PAYMENT_METHODS = ['Bank transfer', 'Bank transfer', 'Card', 'Cash'];

/** Prices are in whole currency units. */
export const PACKAGES = {
  Wedding: {
    durationMin: 480,
    startHours: [12, 13, 14],
    prices: [3200, 3600, 3800, 4200],
    deposit: 1000,
    titles: ['Garden wedding', 'Vineyard wedding', ''],
    locations: [
      'Willow Barn, Sauvie Island',
      'Gorge View Vineyard',
      'The Old Foundry',
      'Cedar Lodge',
    ],
  },
  Family: {
    durationMin: 60,
    startHours: [9, 10, 11, 15, 16],
    prices: [350, 400, 450],
    deposit: 100,
    titles: [
      'Family portraits',
      'Newborn at home',
      'First birthday',
      'Grandparents visit',
      'Maternity',
    ],
    locations: ['Laurelhurst Park', 'Hoyt Arboretum', 'The studio', 'Cathedral Park'],
  },
  Engagement: {
    durationMin: 120,
    startHours: [10, 15, 16],
    prices: [550, 650],
    deposit: 200,
    titles: ['Coast engagement', 'Golden hour walk', 'Rooftop proposal'],
    locations: ['Cannon Beach', 'Peninsula Park', 'Pearl District'],
  },
  Other: {
    durationMin: 60,
    startHours: [10, 11, 13],
    prices: [300, 600],
    deposit: 0,
    titles: ['Team headshots', 'Senior portraits', 'Album review'],
    locations: ['The studio'],
  },
};

export type TypeName = keyof typeof PACKAGES;
export type PaymentProgress = 'unpaid' | 'deposit' | 'paid' | 'overpaid';
export type StudioSession = ScenarioSession &
  Required<Pick<ScenarioSession, 'id' | 'start' | 'totalPrice' | 'depositAmount'>>;

/** Numbers use the range 555-01xx, which is reserved for fiction. */
export function buildContactDetails(name: string, index: number): { phone: string; email: string } {
  const areaCode = AREA_CODES[Math.floor(index / 100) % AREA_CODES.length];
  return {
    phone: `(${areaCode}) 555-01${String(index % 100).padStart(2, '0')}`,
    email: `${normalizeText(name).replaceAll(' ', '.')}@example.com`,
  };
}

export function buildClient(name: string, index: number, random: Random): ScenarioClient {
  const location = `${random.pickInteger(12, 980)} ${random.pickItem(STREETS)}, ${random.pickItem(TOWNS)}`;
  return { id: `client-${index + 1}`, name, location, ...buildContactDetails(name, index) };
}

export function convertClientToContact({
  id,
  name,
  phone,
  email,
  location,
}: ScenarioClient): ScenarioContact {
  const toList = (value?: string | null): string[] => (value ? [value] : []);
  return {
    id: `contact-of-${id}`,
    name,
    phones: toList(phone),
    emails: toList(email),
    addresses: toList(location),
  };
}

export function buildSession(
  id: string,
  typeName: TypeName,
  day: Date,
  random: Random,
): StudioSession {
  const { durationMin, startHours, prices, deposit, titles, locations } = PACKAGES[typeName];
  return {
    id,
    typeName,
    durationMin,
    start: `${toDateKey(day)}T${String(random.pickItem(startHours)).padStart(2, '0')}:00`,
    title: random.pickItem(titles),
    location: random.pickItem(locations),
    totalPrice: random.pickItem(prices) * 100,
    depositAmount: deposit * 100,
  };
}

export function buildPayments(
  session: StudioSession,
  progress: PaymentProgress,
  now: Timestamp,
  random: Random,
): ScenarioPayment[] {
  if (progress === 'unpaid') return [];
  const { id: sessionId, totalPrice, depositAmount } = session;
  const latestDate = Math.min(Date.parse(session.start), now);
  const method = random.pickItem(PAYMENT_METHODS);
  const balance = totalPrice - depositAmount + (progress === 'overpaid' ? 5000 : 0);
  const payments = [
    {
      sessionId,
      method,
      kind: 'deposit',
      amount: depositAmount,
      paidOn: toDateKey(subDays(latestDate, random.pickInteger(2, 90))),
    },
    {
      sessionId,
      method,
      kind: 'balance',
      amount: progress === 'deposit' ? 0 : balance,
      paidOn: toDateKey(latestDate),
    },
  ] as const;
  return payments.filter(({ amount }) => amount > 0);
}
