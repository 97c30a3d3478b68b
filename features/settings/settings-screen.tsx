import Constants from 'expo-constants';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Header, Row, Screen, ScrollArea, SegmentedControl, Text, type Option } from '@/components';
import { BackupRows } from '@/features/files/components/backup-rows';
import { push } from '@/features/navigation/routes';
import { useThemeSetting, type ThemeSetting } from '@/hooks/use-theme';
import { CacheRow } from './components/cache-row';
import { showDeviceCheck } from './components/device-check-sheet';
import { RenderingRows } from './components/rendering-rows';

const THEMES: Option<ThemeSetting>[] = [
  { value: 'system', label: 'Auto' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const PRIVACY =
  'The app collects no data and has no accounts. What you make stays on this device until you share it. Only purchases use a connection, to your app store.';

function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View role="group" aria-label={title} className="gap-2 border-b border-line py-3">
      <Text variant="caption" tone="muted" role="heading" className="font-semibold">
        {title}
      </Text>
      {children}
    </View>
  );
}

export function SettingsScreen() {
  const { setting, choose } = useThemeSetting();
  return (
    <Screen>
      <Header title="Settings" />
      <ScrollArea className="w-full max-w-2xl gap-1 px-5">
        <Section title="Appearance">
          <Row icon={SunMoon} label="Theme">
            <SegmentedControl label="Theme" className="w-48" options={THEMES} value={setting} onChange={choose} />
          </Row>
        </Section>
        <Section title="Rendering">
          <RenderingRows />
          <Row icon={Stethoscope} label="Device check" onPress={showDeviceCheck} />
        </Section>
        <Section title="Storage">
          <BackupRows />
          <CacheRow />
        </Section>
        <Section title="About">
          <Row icon={ShieldCheck} label="Privacy" caption={PRIVACY} />
          <Row icon={Scale} label="Open-source licences" onPress={() => push('Licences')} />
        </Section>
        <Text variant="caption" tone="muted" className="pt-3 text-center">
          Fractal Art Creator {Constants.expoConfig?.version}
        </Text>
      </ScrollArea>
    </Screen>
  );
}
