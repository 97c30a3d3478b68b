import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { attempt, ControlProviders, showError } from '@/components';
import { startAnimations } from '@/features/animate/launch';
import { settleAbandonedJobs } from '@/features/jobs/store';
import { startSettings } from '@/features/settings/store';
import { startShop } from '@/features/store/shop';
import { EngineHostView } from '@/services/engine';
import { keepForOffline } from '@/services/offline';
import { useRecordReports } from '@/services/records';
import { CrashGuard } from './crash-guard';
import { Navigator } from './navigator';
import { useAppFonts } from './use-app-fonts';

void SplashScreen.preventAutoHideAsync();

function App() {
  useEffect(() => {
    SplashScreen.hide();
    startShop();
    startSettings();
    // Without it the app still works; it only needs a connection to start.
    keepForOffline().catch(() => {});
    void attempt(settleAbandonedJobs);
    void attempt(startAnimations);
    return useRecordReports.subscribe(({ failure }, before) => failure !== before.failure && showError(failure));
  }, []);
  return <Navigator />;
}

export function Root() {
  const ready = useAppFonts();
  return (
    <ControlProviders>
      <CrashGuard>{ready && <App />}</CrashGuard>
      <EngineHostView />
    </ControlProviders>
  );
}
