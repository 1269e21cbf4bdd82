<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <meta name="theme-color" content="#F2F2F7" />
    <link rel="manifest" href="manifest.json" />
    <link rel="apple-touch-icon" href="icon-apple.png" />
    <style>
      /* Until the app has started and read the chosen theme. */
      html {
        color-scheme: light dark;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      /* A drag that ran off a list would otherwise pull the page into a reload. */
      html,
      body {
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>このアプリを使うには、JavaScriptを有効にしてください。</noscript>
    <div id="root"></div>
  </body>
</html>
