import { dropDatabase, listDatabases } from "../../dev/local-database.ts";

export default async function dropTestDatabases() {
  const names = await listDatabases();
  for (const name of names.filter((each) => each.startsWith(process.env.TEMPLATE_DATABASE))) {
    await dropDatabase(name);
  }
}
