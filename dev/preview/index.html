<!doctype html>
<html lang="es">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Hornero</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      input,
      textarea {
        outline: none;
      }
      dialog {
        border: 0;
        border-radius: 8px;
        font-family: Roboto-Regular, sans-serif;
      }
      dialog > * {
        display: block;
        box-sizing: border-box;
        width: 100%;
        margin: 4px 0;
        padding: 8px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
