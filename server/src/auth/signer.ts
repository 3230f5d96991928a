import { jwtVerify, SignJWT } from "jose";
import { createHmac, subtle } from "node:crypto";
import { LruMap } from "toad-cache";

const ALGORITHM = "HS256";
const TOKENS_REMEMBERED = 10_000;

export interface Caller {
  userId: string;
  signInId: string;
}

/** All that is done with SESSION_SECRET. */
export interface Signer {
  /** Keyed, because anyone could try a million codes against a plain hash. */
  hash: (...parts: string[]) => string;
  signToken: (caller: Caller) => Promise<string>;
  readToken: (token: string) => Promise<Caller | null>;
}

export async function createSigner(secret: string): Promise<Signer> {
  const hmac = { name: "HMAC", hash: "SHA-256" };
  const key = await subtle.importKey("raw", Buffer.from(secret), hmac, false, ["sign", "verify"]);

  // Only the signature is remembered. Whether the sign-in still stands is looked up each time.
  const verified = new LruMap<Caller>(TOKENS_REMEMBERED);

  async function verify(token: string): Promise<Caller | null> {
    const result = await jwtVerify(token, key, { algorithms: [ALGORITHM] }).catch(() => null);
    const { sub: userId, jti: signInId } = result?.payload ?? {};
    if (!userId || !signInId) return null;
    verified.set(token, { userId, signInId });
    return { userId, signInId };
  }

  return {
    hash: (...parts) => createHmac("sha256", secret).update(JSON.stringify(parts)).digest("hex"),

    signToken: ({ userId, signInId }) =>
      new SignJWT({ sub: userId, jti: signInId }).setProtectedHeader({ alg: ALGORITHM }).sign(key),

    readToken: async (token) => verified.get(token) ?? verify(token),
  };
}
