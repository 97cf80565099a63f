<!DOCTYPE html>
<html lang="en">
    <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>Cubbyroll</title>
        <link rel="icon" href="data:,">
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            body {
                overflow: hidden;
                overscroll-behavior: none;
            }
            #root {
                display: flex;
                overflow: clip;
            }
        </style>
    </head>
    <body>
        <div id="root"></div>
    </body>
</html>
