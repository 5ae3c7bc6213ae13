<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta http-equiv="Content-Security-Policy" content="connect-src 'self' blob: data:" />
    <title>Nimbo</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/app.css" />
    <link rel="stylesheet" href="/phone.css" />
    <link rel="stylesheet" href="/panel.css" />
  </head>
  <body>
    <div id="phone" role="main"></div>
    <aside id="panel" aria-label="Phone controls"></aside>
    <script src="/canvaskit.js"></script>
    <script src="/main.js"></script>
  </body>
</html>
