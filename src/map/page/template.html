<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'unsafe-inline' blob:; worker-src blob:; style-src 'unsafe-inline'; img-src data: blob:"
    />
    <link rel="icon" href="data:," />
    <!-- styles -->
    <style>
      html,
      body,
      #map {
        height: 100%;
        margin: 0;
        -webkit-tap-highlight-color: transparent;
      }
    </style>
  </head>
  <body>
    <div id="map"></div>
    <template id="pin">
      <svg width="34" height="44" viewBox="0 0 34 44" style="display: block">
        <path
          d="M17 42C10 33 2 25.5 2 17a15 15 0 0 1 30 0c0 8.5-8 16-15 25z"
          style="fill: var(--pin); stroke: var(--pin-outline); stroke-width: 2.5; stroke-linejoin: round"
        />
        <circle cx="17" cy="17" r="5.5" style="fill: var(--pin-outline)" />
      </svg>
    </template>
    <!-- scripts -->
  </body>
</html>
