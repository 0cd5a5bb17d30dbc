import { defineConfig } from 'drizzle-kit';

export default defineConfig({ dialect: 'mysql', casing: 'snake_case', schema: './server/db/schema', out: './drizzle' });
