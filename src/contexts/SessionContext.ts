import type { Session } from '../services/session/sessionStore';
import { createRequiredContext } from './createRequiredContext';

export const [SessionProvider, useSession] = createRequiredContext<Session>('SessionContext');
