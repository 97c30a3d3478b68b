import { serveScripts } from '../../script/serve';
import { portOf, type MessageTarget } from '../port';

serveScripts(portOf(self as unknown as MessageTarget));
