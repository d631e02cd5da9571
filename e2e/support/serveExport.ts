/** Serves the web export of dev/ at APP_URL. */
import { createExportServer } from './exportServer';
import { APP_URL } from './servers';

const { hostname, port } = new URL(APP_URL);

createExportServer('dev/dist').listen(Number(port), hostname);
