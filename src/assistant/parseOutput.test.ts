import { parseActionItems, parseSummary, parseTitle } from './parseOutput';

const INVALID_REPLY = expect.objectContaining({ code: 'invalidReply' });

test.each([
  ['"Tour budget"\n', 'Tour budget'],
  ['## **Tour budget**', 'Tour budget'],
  ['Tour\u202e\u0000 \n budget', 'Tour budget'],
  ['"Yesterday" and "Help"', '"Yesterday" and "Help"'],
])('the title output %j becomes %j', (output, expected) => {
  expect(parseTitle(output)).toBe(expected);
});

test.each([[' '], ['x'.repeat(101)], [7], [undefined]])('the title %j is rejected', (output) => {
  expect(() => parseTitle(output)).toThrow(INVALID_REPLY);
});

test('an empty summary is rejected', () => {
  expect(() => parseSummary('**')).toThrow(INVALID_REPLY);
});

test('action items lose their list markup, and blank ones are dropped', () => {
  const items = parseActionItems(['- [ ] Call Sam', '2. Book the van', ' ', '2.5 kg of flour']);

  expect(items).toEqual(['Call Sam', 'Book the van', '2.5 kg of flour']);
});

test('action items that are not a list of strings are rejected', () => {
  expect(() => parseActionItems([{ text: 'Call Sam' }])).toThrow(INVALID_REPLY);
});
