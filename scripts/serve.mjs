// Serves the site that `npm run build` wrote, to this machine only.
import { createServer } from 'node:http';
import sirv from 'sirv';

const port = Number(process.argv[2] ?? 8200);

createServer(sirv('dist', { dev: true })).listen(port, 'localhost', () => console.log(`http://localhost:${port}`));
