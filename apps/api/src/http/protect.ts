import { APP_SCHEME } from '@back-and-neck/domain';
import helmet from '@fastify/helmet';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { requireInvitation } from './invitation';
import type { Guard } from './limits';
import { Refusal } from './refusal';

/** Local mode, opened to phones on the network. */
export interface PhoneAccess {
  address: string;
  invitation: string;
  tls: { key: string; cert: string };
}

const LOOPBACK_NAMES = ['localhost', '127.0.0.1'];

/** The origin that members use. */
export function originOf(request: FastifyRequest): string {
  return request.server.config.PUBLIC_URL ?? `${request.protocol}://${request.host}`;
}

/** Local mode lets anybody in by name, so no other site may reach it through the browser. */
function refuseOtherSites(hostNames: string[]): Guard {
  return async ({ headers: { origin }, protocol, host, hostname }) => {
    if (!hostNames.includes(hostname) || (origin !== undefined && origin !== `${protocol}://${host}`)) {
      throw new Refusal(403, 'not_local', `This server answers only its own pages, at ${hostNames[0]}.`);
    }
  };
}

export async function protect(app: FastifyInstance, phone?: PhoneAccess): Promise<void> {
  const { production } = app.config;
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React Native for Web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        mediaSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'blob:'],
        formAction: ["'self'", `${APP_SCHEME}:`, 'exp:'],
        frameAncestors: ["'none'"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
      },
    },
    // It would cut the sign-in popup off from the app.
    crossOriginOpenerPolicy: false,
    // With no referrer at all, a form's Origin is "null".
    referrerPolicy: { policy: 'same-origin' },
    strictTransportSecurity: production,
    xFrameOptions: { action: 'deny' },
  });
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
    reply.header('permissions-policy', 'camera=(self), microphone=(self), geolocation=()');
  });
  if (!production) app.addHook('onRequest', refuseOtherSites(phone ? [phone.address] : LOOPBACK_NAMES));
  if (phone) app.addHook('onRequest', requireInvitation(phone.invitation));
}
