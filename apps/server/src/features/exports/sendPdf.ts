import { create as createContentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';

export function sendPdf(reply: FastifyReply, title: string, content: Buffer): FastifyReply {
  return reply
    .type('application/pdf')
    .header('content-disposition', createContentDisposition(`${title}.pdf`))
    .send(content);
}
