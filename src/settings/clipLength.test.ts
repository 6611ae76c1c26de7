import { parseClipLength } from './clipLength';

test.each([
  ['15', 15],
  ['900', 900],
  [' 90 ', 90],
  ['1:30', 90],
  ['01:30', 90],
  ['15:00', 900],
  ['１：３０', 90],
])('parses %j as %d seconds', (text, lengthSec) => {
  expect(parseClipLength(text)).toEqual({ isValid: true, lengthSec });
});

test.each(['', '1.5', '1,5', '-30', '1e2', '1:5', '1:60', '0:01:30', 'abc'])(
  'rejects the format of %j',
  (text) => {
    expect(parseClipLength(text)).toEqual({ isValid: false, reason: 'format' });
  },
);

test.each(['14', '901', '0:14', '15:01'])('rejects %j as out of range', (text) => {
  expect(parseClipLength(text)).toEqual({ isValid: false, reason: 'range' });
});
