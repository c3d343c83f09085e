import { format } from 'node:util';

const messages: string[] = [];

beforeEach(() => {
  for (const method of ['log', 'warn', 'error'] as const) {
    jest.spyOn(console, method).mockImplementation((...values) => messages.push(format(...values)));
  }
});

afterEach(() => {
  expect(messages.splice(0)).toEqual([]);
});
