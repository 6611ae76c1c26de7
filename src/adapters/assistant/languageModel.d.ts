import type { LanguageModel } from '../../assistant/LanguageModel';

/** Each platform has its own file. */
export const languageModel: LanguageModel;
