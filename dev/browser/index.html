<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Mohar · development</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="./fonts.css" />
        <link rel="stylesheet" href="./panels/panels.css" />
    </head>
    <body>
        <iframe title="Mohar" src="./app.html"></iframe>
        <aside id="panels"></aside>
        <script type="module" src="./panels/panels-entry.js"></script>
    </body>
</html>
