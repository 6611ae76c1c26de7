import { createEmitter } from '../../utils/createEmitter';
import type { CommandServices } from '../CommandServices';

import { createRequestHandler, type RequestHandlerDependencies } from './createRequestHandler';
import { describeResult } from './describeResult';
import type { RemoteReply, RemoteRequest, RemoteResult } from './RemoteRequest';
import { startIndicator, type IndicatorDependencies } from './startIndicator';

type Dependencies = RequestHandlerDependencies &
  IndicatorDependencies & { services: CommandServices };

export type RemoteControl = ReturnType<typeof startRemoteControl>;

export type RemoteNotice = Pick<RemoteReply, 'isSuccess' | 'message'>;

/** Connects the hands-free triggers and the lock screen to the commands. */
export function startRemoteControl(dependencies: Dependencies) {
  const indicator = startIndicator(dependencies);
  const noticeEmitter = createEmitter<RemoteNotice>();

  function reportResult({ command }: RemoteRequest, result: RemoteResult): void {
    indicator.showResult(result);
    const notice = describeResult(result);
    // Saves and refused starts reach the screens as command events.
    const hasCommandEvent = command === 'save' || (command === 'start' && !notice.isSuccess);
    if (!hasCommandEvent) noticeEmitter.emitEvent(notice);
  }

  const handleRequest = createRequestHandler(dependencies, reportResult);
  dependencies.services.remoteRequestSource.setRequestHandler(handleRequest);

  return {
    /** For further transports, such as a watch. */
    handleRequest,
    /** Reports the hands-free results that have no `CommandEvent`, for a toast. */
    addNoticeListener: noticeEmitter.addListener,
  };
}
