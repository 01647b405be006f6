import type { WebsocketHandler } from '@fastify/websocket';
import { SECOND_MS } from '@kinrelay/shared/common/dates';
import {
  clientMessageSchema,
  HEARTBEAT_INTERVAL_MS,
  SESSION_INVALID_CLOSE_CODE,
} from '@kinrelay/shared/notifications/pushMessages';
import { eq } from 'drizzle-orm';
import { ZodError } from 'zod';
import type { Dependencies } from '../../dependencies';
import { UnauthorizedError } from '../../http/errors';
import type { Router } from '../../http/Router';
import { authenticateSession, type Caller } from '../auth/authenticateSession';
import { acknowledgeNotifications } from './acknowledgeNotifications';
import { SocketRegistry } from './SocketRegistry';
import { notifications } from './tables';

const REGISTRATION_TIMEOUT_MS = 10 * SECOND_MS;
const POLICY_VIOLATION_CLOSE_CODE = 1008;
const INTERNAL_ERROR_CLOSE_CODE = 1011;

function getCloseCode(error: unknown): number {
  if (error instanceof UnauthorizedError) {
    return SESSION_INVALID_CLOSE_CODE;
  }
  const isMalformedMessage = error instanceof SyntaxError || error instanceof ZodError;
  return isMalformedMessage ? POLICY_VIOLATION_CLOSE_CODE : INTERNAL_ERROR_CLOSE_CODE;
}

/** Returns a registry that receives push events and heartbeats until `router` closes. */
function startSocketRegistry(router: Router, dependencies: Dependencies): SocketRegistry {
  const { logger, pushService } = dependencies;
  const registry = new SocketRegistry(dependencies);
  const logError = (error: unknown): void => logger.warn({ err: error }, 'Push delivery failed');
  const unsubscribe = pushService.onMessage((events) => {
    registry.forwardEvents(events).catch(logError);
  });
  const heartbeatTimer = setInterval(() => {
    registry.broadcastMessage({ type: 'heartbeat' }).catch(logError);
  }, HEARTBEAT_INTERVAL_MS);
  router.addHook('onClose', async () => {
    unsubscribe();
    clearInterval(heartbeatTimer);
  });
  return registry;
}

/** The token arrives in the first message, because proxies log URLs. */
export function createSocketHandler(router: Router, dependencies: Dependencies): WebsocketHandler {
  const registry = startSocketRegistry(router, dependencies);

  return (socket, { ip }) => {
    let registration: Promise<Caller> | undefined;
    const registrationTimer = setTimeout(
      () => socket.close(POLICY_VIOLATION_CLOSE_CODE),
      REGISTRATION_TIMEOUT_MS
    );

    async function registerSocket(token: string): Promise<Caller> {
      clearTimeout(registrationTimer);
      const caller = await authenticateSession(dependencies, `Bearer ${token}`, ip);
      if (!caller.mfaEnrolled) {
        throw new UnauthorizedError('session_invalid', 'mfaEnrolled is false for the caller');
      }
      await registry.addSocket(socket, caller);
      return caller;
    }

    async function handleMessage(text: string): Promise<void> {
      const message = clientMessageSchema.parse(JSON.parse(text));
      if (message.type === 'register' && !registration) {
        registration = registerSocket(message.token);
        await registration;
      } else if (message.type === 'acknowledge' && registration) {
        const { userId } = await registration;
        const condition = eq(notifications.id, message.notificationId);
        await acknowledgeNotifications(dependencies, userId, condition);
      } else {
        socket.close(POLICY_VIOLATION_CLOSE_CODE);
      }
    }

    socket.on('close', () => clearTimeout(registrationTimer));
    socket.on('message', (data) => {
      handleMessage(String(data)).catch((error: unknown) => {
        const closeCode = getCloseCode(error);
        if (closeCode === INTERNAL_ERROR_CLOSE_CODE) {
          dependencies.logger.error({ err: error }, 'Socket message failed');
        }
        socket.close(closeCode);
      });
    });
  };
}
