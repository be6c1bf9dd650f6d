<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./simulator/phone-frame.css" />
    <link rel="stylesheet" href="./simulator/panel.css" />
    <title>Yesterway</title>
  </head>
  <body>
    <main id="phone"><p class="install-progress">Starting Yesterway…</p></main>
    <aside id="simulator" aria-label="Simulator" popover></aside>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
