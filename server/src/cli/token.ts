import { signIn } from './signIn';

const [login, password, totp] = process.argv.slice(2);
const { PUBLIC_URL, TLS_CERT_FILE, PORT } = process.env;

// A certificate names the public address, not this machine's own.
const origin = TLS_CERT_FILE && PUBLIC_URL ? PUBLIC_URL : `http://127.0.0.1:${PORT || 4000}`;

try {
  if (!login || !password) throw new Error('Usage: npm run -s token -- LOGIN PASSWORD [TOTP]');
  console.log(await signIn(origin, login, password, totp));
} catch (error) {
  if (!(error instanceof Error)) throw error;
  console.error(error.cause ? `No server answers at ${origin} (${String(error.cause)}).` : error.message);
  process.exitCode = 1;
}
