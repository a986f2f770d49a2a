import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { FailureView } from '../components/app/FailureView';
import { LaunchView } from '../components/app/LaunchView';
import { selectLanguage } from '../domain/language';
import { createI18n } from '../i18n/createI18n';
import { useServices } from '../services/ServicesContext';
import { DeleteAllDataContext } from './DeleteAllDataContext';
import { RunningApp } from './RunningApp';
import { createRuntime, deleteAllData, type Runtime } from './runtime';

type TransientPhase = { name: 'launch' } | { name: 'deletion'; runtime: Runtime };

type Phase =
  | TransientPhase
  | { name: 'running'; runtime: Runtime }
  | { name: 'failure'; failedPhase: TransientPhase };

/** Loads the stored data before the first screen, and unmounts every screen to delete it. */
export function AppLauncher() {
  const services = useServices();
  const [phase, setPhase] = useState<Phase>({ name: 'launch' });

  useEffect(() => {
    if (phase.name === 'running' || phase.name === 'failure') return;
    const nextPhase: Promise<Phase> =
      phase.name === 'launch'
        ? createRuntime(services).then(runtime => ({ name: 'running', runtime }))
        : deleteAllData(phase.runtime).then(() => ({ name: 'launch' }));
    nextPhase.then(setPhase, () => setPhase({ name: 'failure', failedPhase: phase }));
  }, [phase, services]);

  switch (phase.name) {
    case 'running':
      return (
        <DeleteAllDataContext value={() => setPhase({ name: 'deletion', runtime: phase.runtime })}>
          <RunningApp runtime={phase.runtime} />
        </DeleteAllDataContext>
      );
    case 'failure':
      return (
        <I18nextProvider i18n={createI18n(selectLanguage(services.system.getLanguageTags()))}>
          <FailureView cause={phase.failedPhase.name} onRetry={() => setPhase(phase.failedPhase)} />
        </I18nextProvider>
      );
    default:
      return <LaunchView />;
  }
}
