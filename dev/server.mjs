// Serves the browser preview on loopback. --production serves a bundle without development checks.
import {once} from 'node:events';
import {readdirSync} from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import {text} from 'node:stream/consumers';
import {parseArgs} from 'node:util';

import {getDefaultConfig, mergeConfig} from '@react-native/metro-config';
import express from 'express';
import Metro from 'metro';

const HOST = '127.0.0.1';
const port = Number(process.env.PORT ?? 8080);
const {values: options} = parseArgs({options: {production: {type: 'boolean', default: false}}});
const projectRoot = path.resolve(import.meta.dirname, '..');
const bundlePath = `/dev/index.bundle?platform=web&dev=${!options.production}&minify=false`;
const fontDirectories = [
  'assets/fonts',
  'node_modules/@react-native-vector-icons/material-design-icons/fonts',
].map(directory => path.join(projectRoot, directory));

function createMetroConfig() {
  return mergeConfig(getDefaultConfig(projectRoot), {
    watchFolders: [projectRoot],
    reporter: {update() {}},
    resolver: {
      platforms: ['web'],
      resolverMainFields: ['browser', 'module', 'main'],
      unstable_conditionNames: [],
      resolveRequest: (context, moduleName, platform) =>
        context.resolveRequest(
          {...context, preferNativePlatform: false},
          moduleName === 'react-native' ? 'react-native-web' : moduleName,
          platform,
        ),
    },
    serializer: {getModulesRunBeforeMainModule: () => [], getPolyfills: () => []},
    transformer: {assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry'},
  });
}

/** Declares each font under its file name, as the phones do. */
function buildFontStylesheet() {
  return fontDirectories
    .flatMap(directory => readdirSync(directory))
    .filter(fileName => fileName.endsWith('.ttf'))
    .map(
      fileName => `@font-face {font-family: "${path.parse(fileName).name}"; src: url("/fonts/${fileName}");}`,
    )
    .join('\n');
}

/** Uses node:http, because fetch times out before a slow machine has finished its first bundle. */
async function buildBundle(origin) {
  const [response] = await once(http.get(origin + bundlePath), 'response');
  const body = await text(response);
  if (response.statusCode !== 200)
    throw new Error(`Bundling failed with status ${response.statusCode}: ${JSON.parse(body).message}`);
}

const {middleware: metroMiddleware} = await Metro.createConnectMiddleware(createMetroConfig());
const app = express();
app.get('/', (request, response) =>
  initialBuild.then(() => response.sendFile('dev/index.html', {root: projectRoot})),
);
app.get('/app.js', (request, response) => response.redirect(bundlePath));
app.get('/fonts.css', (request, response) => response.type('css').send(buildFontStylesheet()));
app.use(
  '/fonts',
  fontDirectories.map(directory => express.static(directory)),
);
app.use(metroMiddleware);

const server = app.listen(port, HOST);
await once(server, 'listening');
const origin = `http://${HOST}:${server.address().port}`;
console.log('Bundling the preview. The first run takes about a minute.');
const initialBuild = buildBundle(origin);
await initialBuild;
console.log(`Preview ready at ${origin}`);
