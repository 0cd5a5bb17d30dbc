<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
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
        display: flex;
      }
      #opening {
        margin: auto;
        font:
          15px system-ui,
          sans-serif;
      }
    </style>
  </head>
  <body>
    <noscript>Tapat needs JavaScript. Turn it on and reload.</noscript>
    <div id="root"><p id="opening">Opening Tapat…</p></div>
  </body>
</html>
