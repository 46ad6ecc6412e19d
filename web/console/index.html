<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <title>Miftah</title>
    <link
      rel="icon"
      href="data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 32 32' fill='none' stroke='%23EFA04E' stroke-width='3.5' stroke-linecap='round'%3E%3Ccircle cx='21' cy='11' r='7'/%3E%3Cpath d='M16 16 5 27m2-2 3 3m1-7 3 3'/%3E%3C/svg%3E"
    />
    <link rel="stylesheet" href="index.css" />
    <script src="index.js" defer></script>
  </head>
  <body></body>
</html>
