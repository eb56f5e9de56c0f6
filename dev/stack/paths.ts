import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const BACKEND_DIRECTORY = path.join(ROOT_DIRECTORY, 'backend');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
export const DEV_DATA_DIRECTORY = path.join(DEV_DIRECTORY, '.data');
