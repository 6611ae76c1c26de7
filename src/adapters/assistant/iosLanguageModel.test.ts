import { AppleFoundationModels } from '@react-native-ai/apple';

import { languageModel } from './languageModel.ios';

// Results follow `toModelMessages` in AppleLLMImpl.swift.

jest.mock('@react-native-ai/apple', () => ({
  AppleFoundationModels: { isAvailable: jest.fn(), generateText: jest.fn() },
}));

const { isAvailable, generateText } = jest.mocked(AppleFoundationModels);
const PROMPT = { instructions: 'Summarize.', input: 'We need a van.' };

function setOutput(text: string): void {
  generateText.mockReset().mockResolvedValue([{ type: 'text', text }]);
}

test('the model is unavailable without Apple Intelligence', async () => {
  isAvailable.mockReturnValue(false);

  expect(await languageModel.getAvailability()).toBe('unavailable');
});

test('the instructions and the input are separate messages', async () => {
  setOutput('{"result": "A van."}');

  expect(await languageModel.generateText(PROMPT)).toBe('A van.');
  expect(generateText.mock.calls[0][0]).toEqual([
    { role: 'system', content: 'Summarize.' },
    { role: 'user', content: 'We need a van.' },
  ]);
});

test('a list is requested with a flat schema', async () => {
  setOutput('{"result": ["Book a van"]}');

  expect(await languageModel.generateList(PROMPT)).toEqual(['Book a van']);
  expect(generateText.mock.calls[0][1].schema).toMatchObject({
    title: 'Output',
    type: 'object',
    properties: { result: { type: 'array', items: { type: 'string' } } },
    required: ['result'],
  });
});

test.each(['{"result": ["Book a', '{"result": 3}'])('the output %s is rejected', async (text) => {
  setOutput(text);

  await expect(languageModel.generateList(PROMPT)).rejects.toMatchObject({ code: 'invalidReply' });
});
