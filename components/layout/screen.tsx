import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenProps extends PropsWithChildren {
  /** Also clears the home bar, for a screen with no tab bar under it. */
  bottomInset?: boolean;
}

/** The page colour, clear of the status bar and of notches at the sides. */
export function Screen({ bottomInset, children }: ScreenProps) {
  const { top, left, right, bottom } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom: bottomInset ? bottom : 0 }}
    >
      {children}
    </View>
  );
}
