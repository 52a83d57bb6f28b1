import {Inject, Injectable} from '@nestjs/common';
import {ApiError} from '@tsumoreshi/core/api/api-error';
import {
  partnersSchema,
  type Partners,
  type SignIn,
} from '@tsumoreshi/core/api/auth';
import * as oidc from 'openid-client';
import {z} from 'zod';
import {LOG, type Log} from '../logging/log';
import {SETTINGS, type Settings} from '../settings/settings';

export interface PartnerAccount {
  id: string;
  /** Null unless the partner vouches for it, so that no mail goes to a stranger. */
  email: string | null;
}

const SCOPES = ['openid', 'email'];

// The browser's rule, because Japanese carriers issued addresses with doubled and trailing dots.
const verifiedEmail = z.object({
  email: z.email({pattern: z.regexes.html5Email}),
  email_verified: z.literal(true),
});

const wrongClaimSchema = z.object({
  code: z.literal('OAUTH_JWT_CLAIM_COMPARISON_FAILED'),
  cause: z.object({cause: z.object({claim: z.string()})}),
});

/** The ID token's claim that was not as expected, if that is what failed. */
const wrongClaimOf = (error: unknown) =>
  wrongClaimSchema.safeParse(error).data?.cause.cause.claim;

const FAULT_OF_CLAIM: Record<string, string> = {
  iss: 'The sign-in service names another issuer than OIDC_ISSUER',
  aud: 'The sign-in service names another audience than OIDC_CLIENT_ID',
};

/** The code or the nonce is wrong, as opposed to the partner or our settings. */
const isRefusal = (error: unknown) =>
  error instanceof oidc.ResponseBodyError
    ? ['invalid_grant', 'invalid_request'].includes(error.error)
    : wrongClaimOf(error) === 'nonce';

/** The partner's OpenID Connect provider. */
@Injectable()
export class SignInClient {
  private discovered?: oidc.Configuration;

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    @Inject(LOG) private readonly log: Log,
  ) {}

  describe(): Promise<Partners['signIn']> {
    return this.withProvider(async provider => {
      const metadata = provider.serverMetadata();
      return partnersSchema.shape.signIn.parse({
        authorizationEndpoint: metadata.authorization_endpoint,
        tokenEndpoint: metadata.token_endpoint,
        clientId: this.settings.signIn.clientId,
        scopes: SCOPES,
      });
    });
  }

  /** The address of the partner's page, for a sign-in that the server itself begins. */
  pageFor({
    redirectUri,
    codeVerifier,
    nonce,
    state,
  }: Omit<SignIn, 'code'> & {state: string}): Promise<string> {
    return this.withProvider(
      async provider =>
        oidc.buildAuthorizationUrl(provider, {
          redirect_uri: redirectUri,
          scope: SCOPES.join(' '),
          code_challenge: await oidc.calculatePKCECodeChallenge(codeVerifier),
          code_challenge_method: 'S256',
          nonce,
          state,
          // A shared computer may still be signed in as someone else.
          prompt: 'login',
        }).href,
    );
  }

  /** Spends the code that the phone brought back, and says whose it is. */
  async identify(signIn: SignIn): Promise<PartnerAccount> {
    if (!this.settings.signIn.redirectUris.includes(signIn.redirectUri)) {
      throw new ApiError(
        'sign_in_refused',
        'This redirect URI is not one of ours',
      );
    }
    return this.withProvider(async provider => {
      const callback = new URL(signIn.redirectUri);
      callback.searchParams.set('code', signIn.code);
      // There is one provider, so no other can have issued the code.
      callback.searchParams.set('iss', provider.serverMetadata().issuer);
      const tokens = await oidc.authorizationCodeGrant(provider, callback, {
        pkceCodeVerifier: signIn.codeVerifier,
        expectedNonce: signIn.nonce,
      });
      const user = await oidc.fetchUserInfo(
        provider,
        tokens.access_token,
        tokens.claims()?.sub ?? '',
      );
      return {
        id: user.sub,
        email: verifiedEmail.safeParse(user).data?.email ?? null,
      };
    });
  }

  // Discovered on first use, so that the server boots and serves members while the partner is down.
  private async withProvider<Result>(
    work: (provider: oidc.Configuration) => Promise<Result>,
  ): Promise<Result> {
    try {
      this.discovered ??= await this.discover();
      return await work(this.discovered);
    } catch (error) {
      if (isRefusal(error)) {
        throw new ApiError(
          'sign_in_refused',
          'The sign-in code is wrong, used or expired',
        );
      }
      this.log.error(
        {error},
        FAULT_OF_CLAIM[wrongClaimOf(error) ?? ''] ??
          'The sign-in service failed',
      );
      throw new ApiError(
        'partner_unavailable',
        'The sign-in service is not answering. Try again shortly',
      );
    }
  }

  private discover(): Promise<oidc.Configuration> {
    const {issuer, clientId, clientSecret} = this.settings.signIn;
    const url = new URL(issuer);
    return oidc.discovery(
      url,
      clientId,
      {},
      oidc.ClientSecretBasic(clientSecret),
      {
        timeout: this.settings.partnerTimeoutMs / 1000,
        // The settings allow http on a private network alone.
        execute: url.protocol === 'http:' ? [oidc.allowInsecureRequests] : [],
      },
    );
  }
}
