import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { ErrorBoundary } from 'react-error-boundary';
import { Provider } from 'react-redux';
import { FailureView } from '../components/app/FailureView';
import { ToastProvider } from '../components/ui/ToastProvider';
import { LocaleProvider } from '../i18n/LocaleProvider';
import { RootNavigator } from '../navigation/RootNavigator';
import type { Runtime } from './runtime';

export function RunningApp({ runtime }: { runtime: Runtime }) {
  return (
    <Provider store={runtime.store}>
      <PersistQueryClientProvider
        client={runtime.queryClient}
        persistOptions={runtime.persistOptions}
      >
        <LocaleProvider>
          <ErrorBoundary
            fallbackRender={({ resetErrorBoundary }) => (
              <FailureView cause="render" onRetry={resetErrorBoundary} />
            )}
          >
            <ToastProvider>
              <RootNavigator />
            </ToastProvider>
          </ErrorBoundary>
        </LocaleProvider>
      </PersistQueryClientProvider>
    </Provider>
  );
}
