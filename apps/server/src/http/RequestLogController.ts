import { type FastifyReply, type FastifyRequest, LogController } from 'fastify';

/** Logs one line per request instead of Fastify's two, and omits the client's IP address. */
export class RequestLogController extends LogController {
  override incomingRequest(request: FastifyRequest): void {
    request.log.debug({ req: request }, 'Request received');
  }

  override requestCompleted(error: Error | null | undefined, request: FastifyRequest, reply: FastifyReply): void {
    const { method, url } = request;
    const durationMs = Math.round(reply.elapsedTime);
    request.log.info(
      { method, url, status: reply.statusCode, durationMs, err: error ?? undefined },
      'Request completed',
    );
  }
}
