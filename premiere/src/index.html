<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Cuefinch</title>
    <link rel="stylesheet" href="styles.css" />
  </head>
  <body>
    <div id="root"></div>
    <script src="main.js"></script>
  </body>
</html>
