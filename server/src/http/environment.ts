// The values that middleware stores on each request's context.
import type { HttpBindings } from '@hono/node-server';
import type { Dependencies } from '../dependencies.ts';
import type { SessionUser } from '../modules/auth/find-session-user.ts';

export interface AppEnvironment {
  Bindings: HttpBindings;
  Variables: { dependencies: Dependencies; requestId: string; user: SessionUser | null };
}
