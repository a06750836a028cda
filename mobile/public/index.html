<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #fonts {
        position: absolute;
        visibility: hidden;
        font:
          16px -apple-system,
          BlinkMacSystemFont,
          'Segoe UI',
          Roboto,
          Helvetica,
          Arial,
          sans-serif;
      }
      #fonts *::before {
        content: 'a';
      }
    </style>
  </head>
  <body>
    <noscript>Ative o JavaScript para usar o aplicativo.</noscript>
    <!-- The browser finds React Native's fonts while the script loads, and not once the card waits for them. -->
    <div id="fonts">
      <span></span><span style="font-weight: 500"></span><span style="font-weight: 600"></span><b></b>
    </div>
    <div id="root"></div>
  </body>
</html>
