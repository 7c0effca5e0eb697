<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Understory</title>
    <!-- The icon is outside Vite's root, so index.jsx imports it and sets href. -->
    <link id="favicon" rel="icon" href="data:," />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./index.jsx"></script>
  </body>
</html>
