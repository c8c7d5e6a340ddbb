<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <!-- When its connection fails, Firestore would otherwise test the network against google.com. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="img-src 'self' data: blob:; connect-src 'self' data: blob: http://127.0.0.1:* ws://127.0.0.1:*"
    />
    <title>Rotapenny with test logins</title>
    <link rel="icon" href="/icon.svg" />
    <style>
      #login {
        position: fixed;
        inset: 0;
        width: min(300px, 76vw);
        box-shadow: 0 0 0 100vmax rgb(0 0 0 / 50%);
        border: 0;
        border-radius: 16px;
        font:
          15px system-ui,
          sans-serif;
      }
      #login form,
      #login label {
        display: grid;
        gap: 10px;
      }
      #login h1,
      #login p {
        margin: 0;
        font-size: inherit;
      }
      #login input,
      #login button {
        min-height: 44px;
        padding: 0 10px;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <dialog id="login" aria-labelledby="login-title">
      <form method="dialog">
        <h1 id="login-title">Test login</h1>
        <p>
          Any address works. Use the same one in a private window to get a
          second device.
        </p>
        <label
          >Email <input type="email" value="me@example.com" required
        /></label>
        <button value="continue">Continue</button>
        <button value="refuse">Send a bad token</button>
        <button formnovalidate>Cancel</button>
      </form>
    </dialog>
    <script type="module" src="./cloud/main.ts"></script>
  </body>
</html>
