import type {
  Assistant,
  AssistantAvailability,
  AssistantOptions,
  Transcript,
} from '../../../src/assistant/Assistant';
import { rejectOnAbort } from '../../../src/utils/abortSignal';

export const FAKE_TITLE = 'Tour budget';
export const FAKE_SUMMARY = 'The first two shows pay for the van.';
const FAKE_ACTION_ITEMS = ['Confirm the venue', 'Announce on Friday'];

/** Returns canned text, or throws `error`. */
export class FakeAssistant implements Assistant {
  availability: AssistantAvailability = 'available';
  actionItems = FAKE_ACTION_ITEMS;
  error: Error | null = null;
  /** While true, a request ends only by cancellation. */
  isStalled = false;
  readonly receivedTranscripts: Transcript[] = [];

  getAvailability = async () => this.availability;

  suggestTitle = (transcript: Transcript, options: AssistantOptions) =>
    this.answerRequest(FAKE_TITLE, transcript, options);

  summarizeTranscript = (transcript: Transcript, options: AssistantOptions) =>
    this.answerRequest(FAKE_SUMMARY, transcript, options);

  listActionItems = (transcript: Transcript, options: AssistantOptions) =>
    this.answerRequest(this.actionItems, transcript, options);

  private async answerRequest<Result>(
    result: Result,
    transcript: Transcript,
    { signal }: AssistantOptions,
  ): Promise<Result> {
    this.receivedTranscripts.push(transcript);
    if (this.isStalled) await rejectOnAbort(new Promise(() => undefined), signal);
    if (this.error) throw this.error;
    return result;
  }
}
