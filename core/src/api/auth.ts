import {z} from 'zod';
import {id, text} from './fields';
import {profileSchema} from './profile';

/** What the app needs to know about the partners before anyone has signed in. */
export const partnersSchema = z.object({
  signIn: z.object({
    authorizationEndpoint: z.url(),
    tokenEndpoint: z.url(),
    clientId: z.string(),
    scopes: z.array(z.string()),
  }),
  programmeName: z.string(),
  cardRegistrationUrl: z.url(),
  reviewServiceName: z.string(),
});

export const signInSchema = z.object({
  code: text(2000).min(1),
  codeVerifier: text(128).min(43),
  nonce: text(200).min(16),
  redirectUri: text(500).min(1),
});

export const refreshSchema = z.object({refreshToken: text(2000).min(1)});

export const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});

export const sessionSchema = tokensSchema.extend({profile: profileSchema});

/** Asked with the accounts that a phone holds data for, and answered with those that have been deleted. */
export const memberIdsSchema = z.object({memberIds: z.array(id).max(1000)});

export type MemberIds = z.infer<typeof memberIdsSchema>;
export type Partners = z.infer<typeof partnersSchema>;
export type SignIn = z.infer<typeof signInSchema>;
export type Tokens = z.infer<typeof tokensSchema>;
export type Session = z.infer<typeof sessionSchema>;
