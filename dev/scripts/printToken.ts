/** `npm run -s dev:token -- LOGIN`: signs in to the running development backend. */
import { LOOPBACK_HOST } from '../http/startHttpServer';
import { signIn } from '../identity/signIn';
import { DEV_PORTS } from './ports';

const [login = 'staff'] = process.argv.slice(2);

void signIn(`http://${LOOPBACK_HOST}:${DEV_PORTS.backend}`, login).then(({ token }) =>
  console.log(token),
);
