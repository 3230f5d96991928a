import getPort from "get-port";
import { execFile, execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { chown, mkdtemp, rm } from "node:fs/promises";
import { tmpdir, userInfo } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import pg from "pg";
import { afterTest } from "../../support/after-test.ts";
import { eventually } from "../../support/eventually.ts";

const ROOT_UID = 0;
const START_PATIENCE_MS = 30_000;
// PostgreSQL's immediate shutdown: no checkpoint, so the next start recovers from its log.
const CRASH = "SIGQUIT";

/** A PostgreSQL of this test's own, on loopback, in a folder that goes when the test ends. */
export async function aCluster() {
  const { folder, asOwner } = await aDataFolder();
  const port = await getPort({ host: "127.0.0.1" });
  const url = `postgres://clock@127.0.0.1:${port}/postgres`;
  const query = (text) => queryOnce(url, text);
  let postgres;
  let closed;

  async function start() {
    const options = ["-D", folder, "-k", folder, "-h", "127.0.0.1", "-p", String(port)];
    postgres = spawn(program("postgres"), options, { ...asOwner, stdio: "ignore" });
    closed = once(postgres, "close");
    await eventually(() => query("select"), START_PATIENCE_MS);
  }

  async function crash() {
    postgres.kill(CRASH);
    await closed;
  }

  /** Takes connections but no writes until it is promoted, as in a failover. */
  async function startAsStandby() {
    execFileSync("touch", ["standby.signal"], asOwner);
    await start();
  }

  afterTest(crash);
  await start();
  return { url, query, crash, start, startAsStandby, promote: () => query("select pg_promote()") };
}

async function aDataFolder() {
  const folder = await mkdtemp(join(tmpdir(), "staff-clock-faults-"));
  afterTest(() => rm(folder, { recursive: true, force: true }));
  const { uid, gid } = unprivilegedUser();
  await chown(folder, uid, gid);

  const asOwner = { uid, gid, cwd: folder };
  const options = [
    "--username=clock",
    "--auth=trust",
    "--encoding=UTF8",
    "--no-locale",
    "--no-sync",
  ];
  await promisify(execFile)(program("initdb"), [...options, folder], asOwner);
  return { folder, asOwner };
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  if (userInfo().uid !== ROOT_UID) return userInfo();
  return {
    uid: Number(outputOf("id", "-u", "nobody")),
    gid: Number(outputOf("id", "-g", "nobody")),
  };
}

async function queryOnce(url, text) {
  const client = new pg.Client(url);
  await client.connect();
  const { rows } = await client.query(text).finally(() => client.end());
  return rows;
}

function program(name) {
  return join(outputOf("pg_config", "--bindir"), name);
}

function outputOf(command, ...options) {
  return execFileSync(command, options, { encoding: "utf8" }).trim();
}
