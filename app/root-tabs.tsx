import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { LibraryScreen } from '@/features/library/library-screen';
import { SettingsScreen } from '@/features/settings/settings-screen';
import { StoreScreen } from '@/features/store/store-screen';
import { useLayout } from '@/hooks/use-layout';
import { TabBar } from './tab-bar';

const TABS = [
  { name: 'Library', icon: LayoutGrid, component: LibraryScreen },
  { name: 'Store', icon: ShoppingBag, component: StoreScreen },
  { name: 'Settings', icon: Settings, component: SettingsScreen },
];

const Tabs = createBottomTabNavigator();

export function RootTabs() {
  const { wide } = useLayout();
  const insets = useSafeAreaInsets();
  // A sidebar takes over the left inset, and leaves the bottom one, which a bar would take, to the screens.
  const screenInsets = wide ? { ...insets, left: 0 } : insets;
  const sceneStyle = { paddingBottom: wide ? insets.bottom : 0 };
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom', sceneStyle }}
      screenLayout={({ children }) => <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>}
      tabBar={(bar) => <TabBar {...bar} icons={TABS.map(({ icon }) => icon)} />}
    >
      {TABS.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
