import { buildMessage } from '@/dev/api-stand-in/chat';

import { getLastContiguousSequence, mergeMessages } from './history';

function buildMessages(...sequences: number[]) {
  return sequences.map((sequence) => buildMessage({ sequence }));
}

test('merges overlapping pages into one ascending history', () => {
  expect(mergeMessages(buildMessages(9, 10), buildMessages(11, 10, 8))).toEqual(
    buildMessages(8, 9, 10, 11),
  );
});

test('takes the fetched copy of a message that the server has erased', () => {
  const [message] = mergeMessages(buildMessages(1), [buildMessage({ sequence: 1, body: '' })]);

  expect(message?.body).toBe('');
});

test.each([
  [[], 0],
  [[4, 5, 6], 6],
  [[4, 5, 9, 10], 5],
])('catches up a history of %j from sequence %i', (sequences, expectedSequence) => {
  expect(getLastContiguousSequence(buildMessages(...sequences))).toBe(expectedSequence);
});
