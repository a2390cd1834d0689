import path from 'node:path';

// This file is one folder deep both as source (src/) and inside the bundle (dist/).
const serverFolder = path.join(import.meta.dirname, '..');

export const migrationsFolder = path.join(serverFolder, 'migrations');
export const webAppFolder = path.join(serverFolder, '../mobile/dist');
