<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Rotapenny stand-ins</title>
    <link rel="icon" href="/icon.svg" />
    <style>
      main {
        display: grid;
        gap: 4px;
        max-width: 360px;
        margin: 16px auto;
        font: 14px system-ui;
      }
      h1,
      p {
        margin: 0;
      }
      label {
        margin-top: 8px;
        font-weight: 600;
      }
      select {
        padding: 6px;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>Stand-ins</h1>
      <p>The app in this browser follows these choices at once.</p>
    </main>
    <script type="module" src="./panel.ts"></script>
  </body>
</html>
