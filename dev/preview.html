<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Goldpin preview</title>
    <link rel="icon" href="/preview/icon.png" />
    <style>
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        height: 100dvh;
        margin: 0;
        overflow: hidden;
      }
      body,
      #root {
        background: light-dark(#fffaf9, #171213);
      }
      #root {
        position: relative;
        display: flex;
        width: 100%;
        height: 100%;
        overflow: clip;
      }
      /* Phones show neither scroll bars at rest nor a focus ring on a text field. */
      * {
        scrollbar-width: none;
      }
      input:focus,
      textarea:focus {
        outline: none;
      }
      @media (min-width: 600px) {
        body {
          background: light-dark(#f3dfdc, #0c0809);
        }
        #root {
          width: 390px;
          height: min(844px, 100dvh - 64px);
          border-radius: 24px;
          box-shadow:
            0 0 0 10px #2b2325,
            0 24px 60px #4a101859;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      const isProduction = new URLSearchParams(location.search).get('mode') === 'production';
      const script = document.createElement('script');
      // The SQLite worker fails to load without lazy=true.
      script.src = `/dev/preview.bundle?platform=web&lazy=true&dev=${!isProduction}&minify=${isProduction}`;
      document.body.append(script);
    </script>
  </body>
</html>
