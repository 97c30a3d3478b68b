import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { ViewDriver } from './view-driver';

/** Phones have no wheel. */
export function useWheel(_surface: RefObject<View | null>, _driver: ViewDriver): void {}
