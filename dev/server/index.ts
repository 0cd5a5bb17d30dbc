import { dirname } from 'node:path';
import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { APP_PATHS } from '@/server/middleware/web-app';
import { DEV_BUNDLE, DEV_DATABASE, DEV_HOST, DEV_PORT } from './addresses';
import { databaseUrl } from './database';
import { startLocalServer } from './local-server';
import { panelRoutes } from './panel-routes';

const PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"><title>Tapat</title>
<link rel="icon" href="/assets/assets/favicon.png">
<style>html, body, #root { height: 100%; margin: 0 } body { overflow: hidden } #root { display: flex }</style>
<div id="root"></div><script src="${DEV_BUNDLE}" defer></script>`;

const isForBundler = (path: string) => /\.(bundle|map)$|^\/(assets|hot|message|symbolicate|_expo)\b/.test(path);

/** One address in front of the API, the bundler and the dev panel's routes. */
async function main() {
  const server = await startLocalServer(databaseUrl(DEV_DATABASE));
  const bundler = createProxyMiddleware({
    target: `http://localhost:${process.env.BUNDLER_PORT}`,
    pathFilter: isForBundler,
  });
  express()
    .use('/dev-panel', panelRoutes(server))
    .use(express.static(dirname(require.resolve('leaflet/dist/leaflet.css'))))
    .get(APP_PATHS, (_request, response) => void response.send(PAGE))
    .use(bundler, createProxyMiddleware({ target: server.url }))
    .listen(DEV_PORT, DEV_HOST)
    .on('upgrade', bundler.upgrade);
}

void main();
