import { assistant } from './assistant';
import { clipDetail } from './clipDetail';
import { common } from './common';
import { editor } from './editor';
import { handsFree } from './handsFree';
import { library } from './library';
import { onboarding } from './onboarding';
import { paywall } from './paywall';
import { record } from './record';
import { recording } from './recording';
import { rewind } from './rewind';
import { settings } from './settings';
import { transcript } from './transcript';

export const en = {
  assistant,
  clipDetail,
  common,
  editor,
  handsFree,
  library,
  onboarding,
  paywall,
  record,
  recording,
  rewind,
  settings,
  transcript,
};
