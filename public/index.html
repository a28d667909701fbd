<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="Give your word, keep it, and let your friends hold you up." />
    <!-- After a lost connection, the Firestore SDK would test the network by loading an image from google.com. -->
    <meta http-equiv="Content-Security-Policy" content="img-src 'self' blob: data:" />
    <meta name="referrer" content="strict-origin" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#FFF7F1" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#17110E" />
    <!-- A chat draws a pasted link from these. They are the same for every address, and so give nothing away. -->
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="Upheld" />
    <meta property="og:title" content="Keep your word together on Upheld" />
    <meta
      property="og:description"
      content="Commit to something, and let close friends see how it ends. Free."
    />
    <meta property="og:image" content="/icons/maskable-512.png" />
    <meta name="twitter:card" content="summary" />
    <title>Upheld</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/maskable-512.png" />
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
      /* The page's colour until the app draws. */
      #root:empty {
        background: #fff7f1;
      }
      @media (prefers-color-scheme: dark) {
        #root:empty {
          background: #17110e;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Upheld needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
