<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content">
    <title>Reels Recorder</title>
    <style>
      html, body, #root { height: 100%; margin: 0; overflow: hidden; overscroll-behavior: none; }
      body { background: #e9e9e9; }
      #root { display: flex; flex-direction: column; }
    </style>
  </head>
  <body>
    <main id="root"></main>
  </body>
</html>
