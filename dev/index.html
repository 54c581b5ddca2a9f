<!doctype html>
<html lang="ar" dir="rtl">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>مدماك</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <main id="phone">
      <div id="app"></div>
      <div id="splash"></div>
    </main>
    <nav id="scenarios" dir="ltr" lang="en"></nav>
    <script type="module" src="./main.js"></script>
  </body>
</html>
