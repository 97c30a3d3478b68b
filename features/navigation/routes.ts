import { createNavigationContainerRef, StackActions } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** The screens that are pushed over the root tabs. */
export type Routes = {
  Tabs: { screen: 'Library' | 'Store' | 'Settings' } | undefined;
  Editor: { fractalId: string };
  Animate: { animationId: string };
  Sequencer: { animationId: string };
  /** The Editor, on a keyframe of an animation. */
  Keyframe: { animationId: string; clipId: string; index: number; title: string };
  /** The Store, over whatever led to it. */
  AddOns: undefined;
  Licences: undefined;
  Exports: undefined;
  Viewer: { jobId: string };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/** For actions and overlays, which have no screen of their own to navigate from. */
export const navigation = createNavigationContainerRef<Routes>();

export function push<Name extends keyof Routes>(name: Name, params?: Routes[Name]): void {
  navigation.dispatch(StackActions.push(name, params));
}
