<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <meta name="mobile-web-app-capable" content="yes" />
    <meta name="apple-mobile-web-app-capable" content="yes" />
    <meta name="apple-mobile-web-app-title" content="Tapat" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: none;
      }
      /* This came with Safari 15 and Chromium 88. Older browsers can't run the app, and may not even say so by script. */
      @supports (aspect-ratio: 1) {
        #root {
          display: flex;
        }
        #too-old {
          display: none;
        }
      }
      #opening,
      #too-old {
        margin: auto;
        max-width: 420px;
        padding: 24px;
        font:
          15px system-ui,
          sans-serif;
      }
    </style>
  </head>
  <body>
    <noscript>Tapat needs JavaScript. Turn it on and reload.</noscript>
    <div id="too-old">
      <h1>This browser is too old for Tapat</h1>
      <p>On Android, update Chrome in the Play Store. On an iPhone, update to iOS 15.3 or later.</p>
      <p>If you can’t, ask HR for another way to clock in.</p>
    </div>
    <div id="root"><p id="opening">Opening Tapat…</p></div>
  </body>
</html>
