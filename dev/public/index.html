<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Daywon</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }

      body {
        overflow: hidden;
      }

      #root {
        display: flex;
      }

      html {
        background: #000;
        color-scheme: dark;
      }

      .desk {
        --regular: Inter_400Regular, system-ui, sans-serif;
        --semibold: Inter_600SemiBold, system-ui, sans-serif;
        --bold: Inter_700Bold, system-ui, sans-serif;
        --card: #1c1c1e;
        --secondary: #a1a1a8;
        --link: #409cff;
        --button: #0a6fe0;
        --morning: #ff9500;
        flex: 1;
        min-width: 0;
        color: #fff;
      }

      .screen {
        position: relative;
        overflow: clip;
        background: #000;
        isolation: isolate;
      }

      #app {
        position: absolute;
        inset: 0;
        z-index: 0;
        display: flex;
        flex-direction: column;
      }

      #app.behind {
        visibility: hidden;
      }

      .framed {
        display: grid;
        grid-template: 'guide handset controls' 100% / 300px auto 360px;
        gap: 0 clamp(24px, 3.5vw, 56px);
        justify-content: center;
        align-items: safe center;
        overflow: auto;
        background:
          radial-gradient(60% 42% at 50% 108%, #ff950052, #a83e5e2e 48%, transparent),
          linear-gradient(#070b24, #120f2e 60%, #1d1340);
      }

      .framed .handset {
        --corner: 52px;
        grid-area: handset;
        justify-self: center;
        position: relative;
        padding: 9px;
        border-radius: calc(var(--corner) + 9px);
        background: #050506;
        box-shadow:
          0 0 0 2px #4a4a52,
          0 0 0 3px #1b1b20,
          0 30px 90px #000a;
      }

      .framed .handset.android {
        --corner: 32px;
      }

      .framed .screen {
        border-radius: var(--corner);
        box-shadow: 0 0 0 1px #ffffff12;
      }

      /* The volume and side buttons. */
      .framed .handset::before,
      .framed .handset::after {
        content: '';
        position: absolute;
        width: 4px;
        border-radius: 2px;
        background: #4a4a52;
      }

      .framed .handset::before {
        top: 20%;
        left: -6px;
        height: 56px;
        box-shadow: 0 70px #4a4a52;
      }

      .framed .handset::after {
        top: 25%;
        right: -6px;
        height: 92px;
      }

      @media (max-width: 1199px) {
        .framed {
          grid-template: 'handset guide' auto 'handset controls' minmax(0, 1fr) / auto minmax(0, 340px);
          padding-inline: 10px;
        }
      }

      @media (max-width: 719px) {
        .framed {
          grid-template: 'handset' 100% 'guide' max-content 'controls' max-content / 450px;
        }
      }
    </style>
  </head>
  <body>
    <noscript>The dev phone needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
