import type {
  Assistant,
  AssistantAvailability,
  AssistantOptions,
  Transcript,
} from '../../../src/assistant/Assistant';
import { waitForDelay } from '../../../src/utils/abortSignal';
import transcripts from '../../samples/speech/transcripts.json';

const ANSWERS = [
  {
    segments: transcripts.tourPlanning,
    title: 'Spring tour: route, van and merch',
    summary:
      'Eight spring dates are on hold, starting in the north. The first two shows pay for the van, and the announcement waits until Friday.',
    actionItems: [
      'Confirm the Leeds venue',
      'Ask about the small PA',
      'Print fifty shirts',
      'Announce on Friday',
    ],
  },
  {
    segments: transcripts.podcastOpening,
    title: 'A show about the other takes',
    summary: 'The host introduces a show about the takes that nobody hears.',
    actionItems: [],
  },
  {
    segments: transcripts.studioIdea,
    title: 'Drums in the studio, the rest at home',
    summary:
      'Recording only the drums in a studio takes two days instead of six, which leaves money for the mix.',
    actionItems: ['Ask Priya about her weekday rate', 'Book the room before March'],
  },
];

/** Returns canned answers for the sample clips and their copies, and throws for other text. */
export class SampleAssistant implements Assistant {
  availability: AssistantAvailability = 'available';
  delayMs = 1_200;

  getAvailability = async () => this.availability;

  suggestTitle = async (transcript: Transcript, options: AssistantOptions) =>
    (await this.findAnswers(transcript, options)).title;

  summarizeTranscript = async (transcript: Transcript, options: AssistantOptions) =>
    (await this.findAnswers(transcript, options)).summary;

  listActionItems = async (transcript: Transcript, options: AssistantOptions) =>
    (await this.findAnswers(transcript, options)).actionItems;

  private async findAnswers(transcript: Transcript, { signal }: AssistantOptions) {
    await waitForDelay(this.delayMs, signal);
    const answers = ANSWERS.find(({ segments }) =>
      segments.some(({ text }) => transcript.text.includes(text)),
    );
    if (!answers) throw new Error('The transcript is not from a sample clip');
    return answers;
  }
}
