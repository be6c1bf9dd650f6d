// Writes drizzle-kit's SQL files as one JSON module, which every bundler can import.
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { writeFileSync } from 'node:fs';

const migrations = readMigrationFiles({ migrationsFolder: 'drizzle' }).map(
  migration => migration.sql.map(statement => statement.trim()),
);

writeFileSync(
  'drizzle/migrations.json',
  `${JSON.stringify(migrations, null, 2)}\n`,
);
