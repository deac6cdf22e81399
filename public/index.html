<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#1a1a2e" />
    <title>Courtmate</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #0e0e1a;
        /* Korean breaks between words, not between syllables. */
        word-break: keep-all;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Courtmate needs JavaScript. 코트메이트를 쓰려면 자바스크립트가 필요해요.</noscript>
    <div id="root"></div>
  </body>
</html>
