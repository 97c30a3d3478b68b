import { AppState } from 'react-native';
import { startHost } from './host';
import { superviseEngine } from './supervisor';

export { EngineHostView } from './host';

export const engine = superviseEngine(startHost);

AppState.addEventListener('change', (state) => {
  if (state === 'active') void engine.checkAlive();
});
