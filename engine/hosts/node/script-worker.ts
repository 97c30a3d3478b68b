import { parentPort } from 'node:worker_threads';
import { serveScripts } from '../../script/serve';
import { portOf, type MessageTarget } from '../port';

serveScripts(portOf(parentPort as unknown as MessageTarget));
