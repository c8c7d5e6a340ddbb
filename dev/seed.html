<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <title>Rotapenny storage</title>
    <link rel="icon" href="/icon.svg" />
  </head>
  <body>
    <script type="module" src="./seed.ts"></script>
  </body>
</html>
