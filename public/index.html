<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      /* The page's colour before the app has loaded, so that dark never starts with a white flash. */
      html {
        color-scheme: light dark;
        background: light-dark(#edf2f7, #0b111c);
      }
      html,
      body {
        height: 100%;
        /* Otherwise a sideways drag, as on the text size slider, leaves the page. */
        overscroll-behavior: none;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        flex: 1;
        height: 100%;
      }
    </style>
    <script>
      const chosen = /"theme":"(light|dark)"/.exec(localStorage.getItem('kkachi:settings'));
      if (chosen) document.documentElement.style.colorScheme = chosen[1];
    </script>
  </head>
  <body>
    <noscript>Kkachi needs JavaScript. 까치를 쓰려면 자바스크립트를 켜 주세요.</noscript>
    <div id="root"></div>
  </body>
</html>
