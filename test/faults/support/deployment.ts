import getPort from "get-port";
import { aServerProcess, settingsFor } from "../../support/server-process.ts";
import { anSmtpServer } from "../../support/smtp.ts";
import { aCluster } from "./cluster.ts";
import { aPushService } from "./push-service.ts";

/** A server process, with a database, mail server and push service that a test may break. */
export async function aDeployment() {
  const database = await aCluster();
  const smtp = await anSmtpServer();
  const push = await aPushService();
  const settings = {
    ...settingsFor(database.url, smtp),
    EXPO_BASE_URL: push.url,
    // Fixed, so that phones find the next process where the last one was.
    PORT: String(await getPort({ host: "127.0.0.1" })),
  };
  let server = await aServerProcess(settings);

  return {
    url: server.url,
    database,
    smtp,
    push,
    log: () => server.output(),
    async killServer() {
      server.child.kill("SIGKILL");
      await server.exitCode;
    },
    async startServer() {
      server = await aServerProcess(settings);
    },
    addServer: () => aServerProcess({ ...settings, PORT: "0" }),
  };
}
