import type { WebSocket } from '@fastify/websocket';
import {
  SESSION_INVALID_CLOSE_CODE,
  type ServerMessage,
} from '@kinrelay/shared/notifications/pushMessages';
import { and, inArray, isNull, sql } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies';
import type { PushEvent } from '../../services/push/PushService';
import type { Caller } from '../auth/authenticateSession';
import { sessions } from '../auth/tables';
import { listCircleEntries } from './listCircleEntries';
import { notifications } from './tables';

interface Connection {
  socket: WebSocket;
  userId: string;
  sessionId: string;
  /** The user's circles as last seen, so that the change that removes them still reaches them. */
  recordIds: Set<string>;
}

interface Delivery {
  connection: Connection;
  message: ServerMessage;
}

/** Routes push events to the authenticated sockets of this process. */
export class SocketRegistry {
  private readonly connectionsByUserId = new Map<string, Connection[]>();

  constructor(private readonly dependencies: Dependencies) {}

  async addSocket(socket: WebSocket, { userId, sessionId }: Caller): Promise<void> {
    const entries = await listCircleEntries(this.dependencies, { userId });
    if (socket.readyState !== socket.OPEN) {
      return;
    }
    const recordIds = new Set(entries.map((entry) => entry.recordId));
    const connection = { socket, userId, sessionId, recordIds };
    this.connectionsByUserId.set(userId, [...this.getUserConnections(userId), connection]);
    socket.once('close', () => this.removeConnection(connection));
    await this.sendDeliveries([{ connection, message: { type: 'connected' } }]);
  }

  async forwardEvents(events: PushEvent[]): Promise<void> {
    if (this.connectionsByUserId.size === 0) {
      return;
    }
    if (events.some((event) => event.type === 'listening')) {
      await this.broadcastMessage({ type: 'connected' });
    }
    await this.sendDeliveries([
      ...(await this.routeRecordChanges(events)),
      ...(await this.routeNotifications(events)),
    ]);
  }

  broadcastMessage(message: ServerMessage): Promise<void> {
    return this.sendDeliveries(
      this.getConnections().map((connection) => ({ connection, message }))
    );
  }

  private getConnections(): Connection[] {
    return [...this.connectionsByUserId.values()].flat();
  }

  private getUserConnections(userId: string | null): Connection[] {
    return (userId && this.connectionsByUserId.get(userId)) || [];
  }

  private removeConnection(connection: Connection): void {
    const { userId } = connection;
    const others = this.getUserConnections(userId).filter((other) => other !== connection);
    if (others.length > 0) {
      this.connectionsByUserId.set(userId, others);
    } else {
      this.connectionsByUserId.delete(userId);
    }
  }

  private async routeRecordChanges(events: PushEvent[]): Promise<Delivery[]> {
    const recordIds = events.flatMap((event) =>
      event.type === 'record_changed' ? event.recordId : []
    );
    if (recordIds.length === 0) {
      return [];
    }
    const entries = await listCircleEntries(this.dependencies, { recordIds });
    for (const { userId, recordId } of entries) {
      this.getUserConnections(userId).forEach((connection) => connection.recordIds.add(recordId));
    }

    const entryKeys = new Set(entries.map(({ userId, recordId }) => `${userId}:${recordId}`));
    const deliveries: Delivery[] = [];
    for (const connection of this.getConnections()) {
      for (const recordId of recordIds.filter((id) => connection.recordIds.has(id))) {
        deliveries.push({ connection, message: { type: 'record_changed', recordId } });
        if (!entryKeys.has(`${connection.userId}:${recordId}`)) {
          connection.recordIds.delete(recordId);
        }
      }
    }
    return deliveries;
  }

  private async routeNotifications(events: PushEvent[]): Promise<Delivery[]> {
    const { database, keyRing } = this.dependencies;
    const ids = events.flatMap((event) =>
      event.type === 'notification' && this.connectionsByUserId.has(event.userId)
        ? event.notificationId
        : []
    );
    if (ids.length === 0) {
      return [];
    }
    const rows = await database.select().from(notifications).where(inArray(notifications.id, ids));
    return rows.flatMap((row) => {
      const { title, linkPath } = keyRing.decrypt(row);
      const message = { type: 'notification', notificationId: row.id, title, linkPath } as const;
      return this.getUserConnections(row.userId).map((connection) => ({ connection, message }));
    });
  }

  /** Checks the sessions before every message, so a revoked one is closed and receives nothing. */
  private async sendDeliveries(deliveries: Delivery[]): Promise<void> {
    if (deliveries.length === 0) {
      return;
    }
    const sessionIds = deliveries.map(({ connection }) => connection.sessionId);
    const rows = await this.dependencies.database
      .select({ id: sessions.id })
      .from(sessions)
      .where(and(sql`${sessions.id} = ANY(${sql.param(sessionIds)})`, isNull(sessions.revokedAt)));
    const validSessionIds = new Set(rows.map((session) => session.id));
    for (const { connection, message } of deliveries) {
      if (validSessionIds.has(connection.sessionId)) {
        connection.socket.send(JSON.stringify(message));
      } else {
        connection.socket.close(SESSION_INVALID_CLOSE_CODE);
      }
    }
  }
}
