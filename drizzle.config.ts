import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  driver: 'expo',
  casing: 'snake_case',
  schema: './src/infrastructure/database/schema.ts',
  out: './src/infrastructure/database/migrations',
});
