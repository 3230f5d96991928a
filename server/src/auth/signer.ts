import { jwtVerify, SignJWT } from "jose";
import { createHmac, subtle } from "node:crypto";

const ALGORITHM = "HS256";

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

  return {
    hash: (...parts) => createHmac("sha256", secret).update(JSON.stringify(parts)).digest("hex"),

    signToken: ({ userId, signInId }) =>
      new SignJWT({ sub: userId, jti: signInId }).setProtectedHeader({ alg: ALGORITHM }).sign(key),

    async readToken(token) {
      const verified = await jwtVerify(token, key, { algorithms: [ALGORITHM] }).catch(() => null);
      const { sub, jti } = verified?.payload ?? {};
      return sub && jti ? { userId: sub, signInId: jti } : null;
    },
  };
}
