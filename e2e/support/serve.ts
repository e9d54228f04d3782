import {createServer} from 'node:http';
import sirv from 'sirv';

import {BUILD_DIR, HOST, PORT} from './addresses';

createServer(sirv(BUILD_DIR)).listen(PORT, HOST);
