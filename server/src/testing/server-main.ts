// The entry point of the server process that the fault tests kill.
import { serveWithStandIns } from './serve-with-stand-ins.ts';

await serveWithStandIns();
