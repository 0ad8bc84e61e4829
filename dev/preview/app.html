<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tonewell</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./app/app.css" />
  </head>
  <body>
    <div id="app"></div>
    <div id="splash">Tonewell</div>
    <script type="module" src="./app/main.ts"></script>
  </body>
</html>
