import { clientFormSchema, toClientFormValues } from './clientForm';

function parseForm(fields) {
  return clientFormSchema.safeParse(toClientFormValues({ name: 'Robin Vale', ...fields }));
}

test.each(['', '   ', '\u200b'])('rejects the name %j', (name) => {
  expect(parseForm({ name }).error.issues).toMatchObject([
    { path: ['name'], message: 'Name required' },
  ]);
});

test('trims values and stores blank ones as null', () => {
  expect(parseForm({ name: ' Robin ', phone: ' ask Jo ', location: ' ' }).data).toMatchObject({
    name: 'Robin',
    phone: 'ask Jo',
    location: null,
    secondaryContact: null,
  });
});

test.each([
  [' Robin@Example.com ', 'Robin@Example.com'],
  ['Robin Vale <robin@example.com>', 'robin@example.com'],
  ['mailto:robin@example.com', 'robin@example.com'],
  ["o'neill+a@bücher.example", "o'neill+a@bücher.example"],
])('accepts the e-mail %j', (email, expected) => {
  expect(parseForm({ email }).data.email).toBe(expected);
});

test.each([
  'robin',
  'robin@',
  'robin@example',
  'robin@example,com',
  'ro bin@example.com',
  'a@b.com, c@d.com',
])('rejects the e-mail %j at its field', (email) => {
  expect(parseForm({ email }).error.issues).toMatchObject([{ path: ['email'] }]);
});

test('states the limit of a value that is too long', () => {
  expect(parseForm({ name: 'a'.repeat(201) }).error.issues[0].message).toBe(
    'Use 200 characters or fewer. This has 201.',
  );
});
