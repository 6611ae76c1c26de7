import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getRuntime } from '../../getRuntime';
import type { Services } from '../../services';
import type { Runtime } from '../../startRuntime';
import { NewerDatabaseError } from '../../storage/migrateDatabase';

import { FailureScreen } from './FailureScreen';

type StartState =
  | { status: 'starting' }
  | { status: 'ready'; runtime: Runtime }
  | { status: 'failed'; error: unknown };

type Props = { services: Services; children: (runtime: Runtime) => ReactNode };

/** Keeps the splash screen until the runtime has started, and offers a retry when it fails. */
export function RuntimeGate({ services, children }: Props) {
  const { t } = useTranslation();
  const [state, setState] = useState<StartState>({ status: 'starting' });

  useEffect(() => {
    if (state.status !== 'starting') return SplashScreen.hide();
    getRuntime(services).then(
      (runtime) => setState({ status: 'ready', runtime }),
      (error: unknown) => setState({ status: 'failed', error }),
    );
  }, [services, state.status]);

  if (state.status === 'starting') return null;
  if (state.status === 'ready') return children(state.runtime);
  const isNewerDatabase = state.error instanceof NewerDatabaseError;
  return (
    <FailureScreen
      title={t('startFailed.title')}
      message={t(isNewerDatabase ? 'startFailed.newerVersionMessage' : 'startFailed.message')}
      actionLabel={t('retry')}
      onAction={() => setState({ status: 'starting' })}
    />
  );
}
