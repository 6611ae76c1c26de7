import { OnDeviceAssistantModule } from '../../../modules/on-device-assistant';

import { languageModel } from './languageModel.android';

jest.mock('../../../modules/on-device-assistant', () => ({
  OnDeviceAssistantModule: { generateText: jest.fn() },
}));

const { generateText } = jest.mocked(OnDeviceAssistantModule);
const PROMPT = { instructions: 'Summarize.', input: 'We need a van.' };

test('the instructions follow the input', async () => {
  await languageModel.generateText(PROMPT);

  expect(generateText).toHaveBeenLastCalledWith('We need a van.\n\nSummarize.');
});

test.each([
  ['Here are the tasks:\n\n*   Book a van\n- Call Sam\n', ['Book a van', 'Call Sam']],
  ['1. Book a van\n2) Call Sam', ['Book a van', 'Call Sam']],
  ['NONE', []],
  ['- None.\n', []],
])('the output %j is the list %j', async (output, expected) => {
  generateText.mockResolvedValue(output);

  expect(await languageModel.generateList(PROMPT)).toEqual(expected);
});

test.each(['I cannot help with that.', ''])('the output %j is not a list', async (output) => {
  generateText.mockResolvedValue(output);

  await expect(languageModel.generateList(PROMPT)).rejects.toMatchObject({ code: 'invalidReply' });
});
