// Serves the web build to the browser tests, on this machine only.
import { createServer } from 'node:http';
import sirv from 'sirv';

createServer(sirv('dist')).listen(Number(process.argv[2]), '127.0.0.1');
