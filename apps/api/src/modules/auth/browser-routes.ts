import { APP_SCHEME, SIGN_IN_RETURN, signInProviderSchema } from '@back-and-neck/domain';
import formBody from '@fastify/formbody';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { originOf } from '../../http/protect';
import { Refusal } from '../../http/refusal';
import { answerAttempt, findAttempt, openAttempt, type Attempt } from './attempt-queries';
import { RETURN_SCRIPT, sendExpiredPage, sendLocalSignInPage, sendReturnPage } from './pages';
import type { Providers } from './providers';
import { seal } from './sealing';

const authorizeSchema = z.object({
  provider: signInProviderSchema,
  redirect_uri: z.url().max(200),
  state: z.string().regex(/^[\w-]{1,200}$/),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
});
const stateSchema = z.object({ state: z.string().max(100) });
const answerSchema = stateSchema.catchall(z.string());

const CALLBACK_PATH = '/auth/callback';
const EXPO_GO_ADDRESS = new RegExp(`^exp://[\\w.:-]+/--/${SIGN_IN_RETURN.appPath}$`);
// Apple has its own word for a cancelled sign-in.
const CANCELLED = ['access_denied', 'user_cancelled_authorize'];

function isReturnAddress(request: FastifyRequest, address: string): boolean {
  const listed = [`${APP_SCHEME}://${SIGN_IN_RETURN.appPath}`, originOf(request) + SIGN_IN_RETURN.webPath];
  return listed.includes(address) || (!request.server.config.production && EXPO_GO_ADDRESS.test(address));
}

function returnToApp(
  reply: FastifyReply,
  { returnAddress, appState }: Pick<Attempt, 'returnAddress' | 'appState'>,
  result: { code: string } | { error: string },
): FastifyReply {
  return reply.redirect(`${returnAddress}?${new URLSearchParams({ ...result, state: appState })}`, 303);
}

/** The part of sign-in that runs in a browser. To Apple and Google this server is the web client. */
export const browserRoutes: FastifyPluginAsyncZod<{ providers: Providers }> = async (app, { providers }) => {
  await app.register(formBody);
  const config = { public: true };

  async function takeAnswer(
    reply: FastifyReply,
    answer: z.infer<typeof answerSchema>,
  ): Promise<FastifyReply> {
    const attempt = await findAttempt(app.db, 'id', answer.state, app.clock());
    const provider = attempt && providers[attempt.provider];
    if (!provider) return sendExpiredPage(reply.status(400));
    if (CANCELLED.includes(answer.error ?? ''))
      return returnToApp(reply, attempt, { error: 'access_denied' });

    const answerUrl = new URL(`${CALLBACK_PATH}?${new URLSearchParams(answer)}`, originOf(reply.request));
    const tokens = await provider.redeem(attempt, answerUrl).catch((error: unknown) => {
      reply.log.warn({ err: error, provider: attempt.provider }, 'The answer to a sign-in was refused');
    });
    const code =
      tokens &&
      (await answerAttempt(app.db, attempt.id, {
        identityToken: await seal(app, tokens.identityToken),
        revocationToken: tokens.revocationToken ? await seal(app, tokens.revocationToken) : null,
      }));
    return returnToApp(reply, attempt, code ? { code } : { error: 'server_error' });
  }

  app.get(
    '/auth/authorize',
    {
      config,
      schema: { summary: 'Start a PKCE sign-in, and redirect to the provider', querystring: authorizeSchema },
    },
    async (request, reply) => {
      const {
        provider,
        redirect_uri: returnAddress,
        state: appState,
        code_challenge: codeChallenge,
      } = request.query;
      const chosen = providers[provider];
      if (!chosen)
        throw new Refusal(400, 'unknown_provider', 'This server does not offer that way to sign in.');
      if (!isReturnAddress(request, returnAddress)) {
        throw new Refusal(400, 'unknown_return_address', 'Sign-in cannot return to that address.');
      }
      const attempt = await openAttempt(
        app.db,
        { provider, returnAddress, appState, codeChallenge },
        app.clock(),
      );
      try {
        return reply.redirect(await chosen.signInPage(attempt, originOf(request) + CALLBACK_PATH));
      } catch (error) {
        request.log.warn({ err: error, provider }, 'A sign-in provider could not be reached');
        return returnToApp(reply, { returnAddress, appState }, { error: 'temporarily_unavailable' });
      }
    },
  );

  app.get(
    CALLBACK_PATH,
    { config, schema: { summary: "Take Google's answer", querystring: answerSchema } },
    (request, reply) => takeAnswer(reply, request.query),
  );
  app.post(
    CALLBACK_PATH,
    { config, schema: { summary: "Take Apple's answer", body: answerSchema } },
    (request, reply) => takeAnswer(reply, request.body),
  );

  const hidden = { config, schema: { hide: true } };
  app.get(SIGN_IN_RETURN.webPath, hidden, (_request, reply) => sendReturnPage(reply));
  app.get('/auth/done.js', hidden, (_request, reply) => reply.type('text/javascript').send(RETURN_SCRIPT));

  if (!providers.local) return;
  app.get('/auth/local', hidden, (_request, reply) => sendLocalSignInPage(reply));
  app.post(
    '/auth/local',
    {
      config,
      schema: {
        summary: 'Local mode only: sign in by account name',
        querystring: stateSchema,
        body: z.object({ name: z.string() }),
      },
    },
    (request, reply) => takeAnswer(reply, { ...request.query, ...request.body }),
  );
};
