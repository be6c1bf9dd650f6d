<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Street imagery</title>
    <style>
      body {
        margin: 0;
      }
      canvas {
        display: block;
        width: 100vw;
        height: 100vh;
        object-fit: cover;
      }
    </style>
  </head>
  <body>
    <canvas
      width="1000"
      height="1800"
      role="img"
      aria-label="A drawn street"
    ></canvas>
    <script type="module" src="./street-scene.ts"></script>
  </body>
</html>
