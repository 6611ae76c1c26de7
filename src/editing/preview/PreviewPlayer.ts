import { createStore } from 'zustand';

import type { MediaEngine } from '../../media/MediaEngine';
import type { AudioPlan, TimeRange } from '../../media/RenderPlan';
import type { PlaybackController } from '../../playback/PlaybackController';
import type { PlaybackSource, PlaybackState } from '../../playback/PlaybackState';
import type { FileStore } from '../../storage/FileStore';
import { getTemporaryPath } from '../../storage/paths';
import { mapOutputToSourceMs, mapSourceToOutputMs, type TimeMap } from '../TimeMap';
import { getRangeLengthMs } from '../timeRanges';

import { getWindowCount, getWindowIndex, getWindowRange } from './previewWindows';

export type PreviewDependencies = {
  services: { fileStore: FileStore; mediaEngine: MediaEngine; createId: () => string };
  playback: PlaybackController;
};

export type PreviewContent = {
  timeMap: TimeMap;
  createPlan: (outputRange: TimeRange) => AudioPlan;
};

export type PreviewState = {
  status: 'paused' | 'rendering' | 'playing' | 'failed';
  /** In source time. While paused, it can be in a removed part. */
  positionMs: number;
  /** From 0 to 1, while `status` is `rendering`. */
  renderProgress: number;
};

type PreviewWindow = {
  index: number;
  outputRange: TimeRange;
  source: PlaybackSource;
  abortController: AbortController;
  /** Resolves with whether the file was written. */
  rendering: Promise<boolean>;
  isRendered: boolean;
};

/** Plays a plan through temporary WAV files: the window at the playhead, and the one after it. */
export class PreviewPlayer {
  readonly store = createStore<PreviewState>(() => ({
    status: 'paused',
    positionMs: 0,
    renderProgress: 0,
  }));

  private content: PreviewContent | null = null;
  private windows: PreviewWindow[] = [];
  private currentWindow: PreviewWindow | null = null;
  private resumesAfterScrub = false;
  private unsubscribeFromPlayback: (() => void) | null = null;

  constructor(private readonly dependencies: PreviewDependencies) {}

  /** A running preview continues with the new content. Null stops it and deletes its files. */
  setContent = (content: PreviewContent | null): void => {
    const wasActive = this.isActive();
    this.pausePreview();
    this.retainWindows([]);
    this.content = content;
    // The removal of a joined clip can leave the playhead beyond the end.
    const sourceEndMs = content?.timeMap.clipRanges.at(-1)?.endMs ?? Infinity;
    this.store.setState((state) => ({ positionMs: Math.min(state.positionMs, sourceEndMs) }));
    if (wasActive) this.playPreview();
  };

  /** Starts at the playhead, or at the beginning when nothing is left after the playhead. */
  playPreview = (): void => {
    if (!this.content) return;
    const { timeMap } = this.content;
    const outputMs = mapSourceToOutputMs(timeMap, this.store.getState().positionMs);
    void this.playFrom(this.content, outputMs < timeMap.outputDurationMs ? outputMs : 0);
  };

  pausePreview = (): void => this.stopPlayback('paused');

  togglePreview = (): void => (this.isActive() ? this.pausePreview() : this.playPreview());

  /** Keeps playing or stays paused. */
  seekPreview = (positionMs: number): void => {
    this.scrubPreview(positionMs);
    this.finishScrub();
  };

  /** Moves the playhead in silence. `finishScrub` resumes a preview that this paused. */
  scrubPreview = (positionMs: number): void => {
    this.resumesAfterScrub ||= this.isActive();
    this.pausePreview();
    this.store.setState({ positionMs });
  };

  /** Stays paused when nothing is left after the playhead. */
  finishScrub = (): void => {
    const timeMap = this.content?.timeMap;
    const { positionMs } = this.store.getState();
    const hasRemainder =
      timeMap !== undefined && mapSourceToOutputMs(timeMap, positionMs) < timeMap.outputDurationMs;
    if (this.resumesAfterScrub && hasRemainder) this.playPreview();
    this.resumesAfterScrub = false;
  };

  /** `offsetMs` is in output time, so a skip passes over removed parts. */
  skipPreview = (offsetMs: number): void => {
    if (!this.content) return;
    const { timeMap } = this.content;
    const outputMs = mapSourceToOutputMs(timeMap, this.store.getState().positionMs);
    this.seekPreview(mapOutputToSourceMs(timeMap, outputMs + offsetMs));
  };

  private isActive(): boolean {
    const { status } = this.store.getState();
    return status === 'playing' || status === 'rendering';
  }

  private stopPlayback(status: PreviewState['status']): void {
    const { playback } = this.dependencies;
    this.unsubscribeFromPlayback?.();
    this.unsubscribeFromPlayback = null;
    if (playback.store.getState().source?.id === this.currentWindow?.source.id) {
      playback.pausePlayback();
    }
    this.currentWindow = null;
    this.store.setState({ status });
  }

  private async playFrom(content: PreviewContent, outputMs: number): Promise<void> {
    const { playback } = this.dependencies;
    const { timeMap } = content;
    const index = getWindowIndex(timeMap.outputDurationMs, outputMs);
    this.stopPlayback(this.store.getState().status);
    this.retainWindows([index, index + 1]);
    const window = this.requestWindow(content, index);
    this.currentWindow = window;
    this.store.setState({ positionMs: mapOutputToSourceMs(timeMap, outputMs) });

    if (!window.isRendered) {
      this.store.setState({ status: 'rendering', renderProgress: 0 });
      const isRendered = await window.rendering;
      if (this.currentWindow !== window) return;
      if (!isRendered) return this.handleFailure();
      // The playhead can have moved within the window during the rendering.
      return this.playPreview();
    }

    this.store.setState({ status: 'playing' });
    playback.playSource(window.source, outputMs - window.outputRange.startMs);
    this.unsubscribeFromPlayback = playback.store.subscribe((state) =>
      this.handlePlaybackChange(content, window, state),
    );
    if (index + 1 < getWindowCount(timeMap.outputDurationMs))
      this.requestWindow(content, index + 1);
  }

  private handlePlaybackChange(
    content: PreviewContent,
    { source, outputRange }: PreviewWindow,
    state: PlaybackState,
  ): void {
    if (state.source?.id !== source.id) return this.pausePreview();
    if (state.status === 'failed') return this.handleFailure();
    if (state.status === 'ended' && outputRange.endMs < content.timeMap.outputDurationMs) {
      return void this.playFrom(content, outputRange.endMs);
    }
    // A player can report a pause just before its end, so a pause does not end the subscription.
    this.store.setState({
      status: state.status === 'playing' ? 'playing' : 'paused',
      positionMs: mapOutputToSourceMs(content.timeMap, outputRange.startMs + state.positionMs),
    });
  }

  private handleFailure(): void {
    this.stopPlayback('failed');
    this.retainWindows([]);
  }

  private requestWindow(content: PreviewContent, index: number): PreviewWindow {
    const existingWindow = this.windows.find((window) => window.index === index);
    if (existingWindow) return existingWindow;

    const { mediaEngine, fileStore, createId } = this.dependencies.services;
    const outputRange = getWindowRange(content.timeMap.outputDurationMs, index);
    const path = getTemporaryPath(`preview-${createId()}.wav`);
    const abortController = new AbortController();
    const { signal } = abortController;
    const onProgress = (renderProgress: number) => {
      if (this.currentWindow?.source.path === path) this.store.setState({ renderProgress });
    };
    const window: PreviewWindow = {
      index,
      outputRange,
      source: { id: path, path, type: 'audio', durationMs: getRangeLengthMs(outputRange) },
      abortController,
      isRendered: false,
      rendering: mediaEngine
        .exportPcm(content.createPlan(outputRange), path, { signal, onProgress })
        .then(
          () => {
            // The engine can finish between the abort and its next check of the signal.
            if (signal.aborted) fileStore.deletePath(path);
            return (window.isRendered = !signal.aborted);
          },
          () => false,
        ),
    };
    this.windows.push(window);
    return window;
  }

  /** Cancels and deletes every window whose index is not in `indices`. */
  private retainWindows(indices: number[]): void {
    for (const { index, source, abortController } of this.windows) {
      if (indices.includes(index)) continue;
      abortController.abort();
      this.dependencies.playback.unloadSource(source.id);
      this.dependencies.services.fileStore.deletePath(source.path);
    }
    this.windows = this.windows.filter((window) => indices.includes(window.index));
  }
}
