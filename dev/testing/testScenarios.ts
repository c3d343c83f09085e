import type { Scenario } from '../scenarios/scenario';

export const MAYA = {
  name: 'Maya Lindqvist',
  phone: '(503) 555-0142',
  email: 'maya@example.com',
  location: '418 Alder Court, Portland',
};

/** Saturday, 12 June 2027, 14:00 to 22:00. */
export const WEDDING = {
  title: 'Maya & Daniel',
  typeName: 'Wedding',
  start: '2027-06-12T14:00',
  durationMin: 480,
  location: 'Willow Barn',
  totalPrice: 100000,
  depositAmount: 30000,
};

export const WEDDING_SCENARIO: Scenario = { clients: [MAYA], sessions: [WEDDING] };

const LONG_SESSION = {
  title:
    'The Featherstonehaugh and Wolfeschlegelsteinhausen families celebrate three generations together at the old summer house',
  typeName: 'Multi-generation destination weekend',
  location: 'The Grand Ballroom at the Historic Columbia River Gorge Hotel, 4000 Westcliff Drive',
  durationMin: 615,
  totalPrice: 987654321,
  depositAmount: 123456789,
};

/** A 120-character title, a 60-character name and seven-figure amounts. */
export const LONGEST_TEXT_SCENARIO: Scenario = {
  clients: [
    {
      name: 'Alexandria Featherstonehaugh-Wolfeschlegelsteinhausen Junior',
      phone: '+44 20 7946 0958 ext. 1234',
      email: 'alexandria.featherstonehaugh.wolfeschlegelsteinhausen@example.com',
      location: LONG_SESSION.location,
      secondaryContact: { name: 'Bartholomew Montgomery Cholmondeley-Fitzwilliam the Third' },
    },
  ],
  sessions: [
    { ...LONG_SESSION, start: '2027-06-09T10:45' },
    { ...LONG_SESSION, start: '2027-06-09T18:00' },
  ],
  payments: [{ amount: 123456789, kind: 'deposit', method: 'International bank transfer' }],
};
