/** Every row of the database, by table, so that a table added later is covered too. */
export async function allRows(database) {
  const tables = await database.getAllAsync("SELECT name FROM sqlite_schema WHERE type = 'table'", []);
  const read = async ({ name }) => [name, await database.getAllAsync(`SELECT * FROM ${name}`, [])];
  return Object.fromEntries(await Promise.all(tables.map(read)));
}
