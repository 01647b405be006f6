import type { Readable } from 'node:stream';
import { create as createContentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';

export interface Attachment {
  fileName: string;
  mime: string;
  content: Buffer | Readable;
}

export function sendAttachment(
  reply: FastifyReply,
  { fileName, mime, content }: Attachment
): FastifyReply {
  // A name that was cut inside an emoji ends in a lone surrogate, which cannot be percent-encoded.
  const disposition = createContentDisposition(fileName.toWellFormed());
  return reply.type(mime).header('content-disposition', disposition).send(content);
}

export function sendPdf(reply: FastifyReply, title: string, content: Buffer): FastifyReply {
  return sendAttachment(reply, { fileName: `${title}.pdf`, mime: 'application/pdf', content });
}
