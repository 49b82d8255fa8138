// Compiles better-sqlite3 once. `npm ci` skips it, because .npmrc disables install scripts.
import {execSync} from 'node:child_process';
import {existsSync} from 'node:fs';

if (!existsSync('node_modules/better-sqlite3/build/Release/better_sqlite3.node')) {
  execSync('npm rebuild better-sqlite3 --ignore-scripts=false', {
    stdio: 'inherit',
    env: {...process.env, JOBS: 'max'},
  });
}
