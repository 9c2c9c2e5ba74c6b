<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Candil</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <div id="root">
      <!-- The first render replaces this element. -->
      <main class="build-status" aria-live="polite">
        <h1>Building Candil…</h1>
        <p>The first build takes about a minute.</p>
        <pre></pre>
      </main>
    </div>
    <script>
      const buildStatus = document.querySelector('.build-status');

      function showFailure(title, details) {
        buildStatus.querySelector('h1').textContent = title;
        buildStatus.querySelector('p').textContent =
          'Fix the error, then reload this page.';
        // Metro colors its code frames with ANSI escape sequences.
        buildStatus.querySelector('pre').textContent = details.replace(
          /\u001b\[[\d;]*m/g,
          '',
        );
      }

      // A script's error event has no response body, so this repeats the request.
      async function readBundlingError(bundleUrl) {
        const response = await fetch(bundleUrl);
        if (response.ok) {
          return 'The bundle did not finish downloading.';
        }
        return response.headers.get('Content-Type')?.includes('json')
          ? (await response.json()).message
          : response.text();
      }

      async function showBundlingError(bundleUrl) {
        const details = await readBundlingError(bundleUrl).catch(String);
        showFailure('The build failed', details);
      }

      addEventListener('error', (event) =>
        showFailure('The app did not start', event.message),
      );
      addEventListener('unhandledrejection', (event) =>
        showFailure('The app did not start', String(event.reason)),
      );
    </script>
    <script
      defer
      src="%BUNDLE_PATH%"
      onerror="showBundlingError(this.src)"
    ></script>
  </body>
</html>
