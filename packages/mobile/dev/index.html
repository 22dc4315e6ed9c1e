<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Waykeep preview</title>
  </head>
  <body>
    <main id="phone"></main>
    <aside id="simulator-panel" aria-label="Simulator"></aside>
    <script type="module" src="./index.tsx"></script>
  </body>
</html>
