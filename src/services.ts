import type { AssistantServices } from './assistant/AssistantServices';
import type { Billing } from './billing/Billing';
import type { ClipServices } from './clips/ClipServices';
import type { CommandServices } from './commands/CommandServices';
import type { WatchTransport } from './commands/watch/WatchTransport';
import type { MediaEngine } from './media/MediaEngine';
import type { PermissionService } from './permissions/PermissionService';
import type { PlaybackServices } from './playback/PlaybackServices';
import type { AudioSession } from './recording/AudioSession';
import type { CameraServices } from './recording/CameraServices';
import type { Microphone } from './recording/Microphone';
import type { SqlConnection } from './storage/Database';
import type { FileStore } from './storage/FileStore';
import type { FlagStore } from './storage/FlagStore';
import type { TranscriptionServices } from './transcription/TranscriptionServices';
import type { AppLifecycle } from './utils/AppLifecycle';

type CoreServices = {
  openSqlConnection: () => Promise<SqlConnection>;
  fileStore: FileStore;
  flagStore: FlagStore;
  createId: () => string;
  appLifecycle: AppLifecycle;
  /** A BCP 47 tag. */
  deviceLanguage: string;
  appVersion: string;
  permissionService: PermissionService;
  billing: Billing;
  mediaEngine: MediaEngine;
  microphone: Microphone;
  audioSession: AudioSession;
  watchTransport: WatchTransport;
};

/** Everything that the app needs from the device. Each entry point supplies an implementation. */
export type Services = CoreServices &
  CameraServices &
  ClipServices &
  PlaybackServices &
  TranscriptionServices &
  AssistantServices &
  CommandServices;
