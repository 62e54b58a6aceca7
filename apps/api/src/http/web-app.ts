import staticFiles from '@fastify/static';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

// The build puts a hash of their bytes in the names of these files.
const HASHED = /^(_expo\/static|assets)\//;
const HAS_EXTENSION = /\.\w+$/;

function isPageVisit({ method, headers }: FastifyRequest): boolean {
  return method === 'GET' && !headers.authorization && Boolean(headers.accept?.includes('text/html'));
}

function sendBuilt(reply: FastifyReply, path: string): FastifyReply {
  const caching = HASHED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache';
  return reply.header('cache-control', caching).header('vary', 'accept-encoding').sendFile(path);
}

/** Serves the web build. A browser that opens any screen's address gets the app, which routes it. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  await app.register(staticFiles, {
    root: app.config.WEB_DIR,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'ignore',
    suppressWarning: true,
  });

  // A screen and a signed-in route may share a path.
  app.addHook('onRequest', async (request, reply) => {
    if (!request.is404 && !request.routeOptions.config.public && isPageVisit(request)) {
      return sendBuilt(reply, 'index.html');
    }
  });

  app.get<{ Params: { '*': string } }>('/*', { config: { public: true } }, (request, reply) => {
    const path = request.params['*'];
    const isScreen = path === '' || (isPageVisit(request) && !HAS_EXTENSION.test(path));
    return sendBuilt(reply, isScreen ? 'index.html' : path);
  });
}
