<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta
            name="viewport"
            content="width=device-width, initial-scale=1, viewport-fit=cover"
        />
        <link rel="icon" href="/logo.svg" />
        <link rel="stylesheet" href="./launchScreen.css" />
        <title>Aislemark</title>
    </head>
    <body>
        <div id="root">
            <div class="launch-screen">
                <img src="/logo.svg" alt="" width="88" height="88" />Loading the
                preview…
            </div>
        </div>
        <script type="module" src="./main.jsx"></script>
    </body>
</html>
