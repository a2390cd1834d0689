<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Crewlark</title>
    <meta name="description" content="Client requests, tasks and shifts for small teams" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#f7f9fc" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#121417" media="(prefers-color-scheme: dark)" />
    <link rel="icon" type="image/png" href="/favicon.png" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      html {
        background: #f7f9fc;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #121417;
        }
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      /* The splash, until the app has drawn something. */
      #root:empty {
        background: url('/icon-192.png') center / 80px no-repeat;
      }
      noscript p {
        padding: 24px;
        font-family: system-ui, sans-serif;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <noscript>
      <p>Crewlark needs JavaScript. <span lang="es">Crewlark necesita JavaScript.</span></p>
    </noscript>
    <div id="root"></div>
  </body>
</html>
