<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Pataca workbench</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="workbench.css" />
  </head>
  <body>
    <main></main>
    <script src="workbench.js"></script>
  </body>
</html>
