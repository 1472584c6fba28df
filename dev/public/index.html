<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Verse Prayer</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
        overflow: hidden;
      }
      #panel {
        display: none;
      }
      /* A phone takes the thickness and position of an underline from the font. */
      span {
        text-decoration-thickness: from-font !important;
        text-underline-position: from-font;
      }
      /* A covered screen keeps its layout, as on a phone. At 0 × 0, FlashList renders every row. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }

      @media (min-width: 900px) {
        html {
          display: grid;
          place-items: center;
          overflow: hidden;
          background: #dbd5c9;
        }
        /* The transform makes the body contain the sheets, whose position is fixed. */
        body {
          width: 390px;
          height: min(844px, 96vh);
          overflow: visible;
          transform: translateX(-170px);
        }
        #root,
        body > div > div {
          border-radius: 32px;
          clip-path: inset(0 round 32px);
        }
        #panel {
          position: absolute;
          top: 0;
          left: 430px;
          display: grid;
          align-content: start;
          gap: 10px;
          width: 300px;
          max-height: 100%;
          overflow-y: auto;
          color: #221f2e;
          font:
            14px/1.4 Figtree_400Regular,
            sans-serif;
        }
        #panel :is(h2, p) {
          margin: 0;
        }
        #panel h2 {
          margin-top: 12px;
          font:
            20px Newsreader_500Medium,
            serif;
        }
        #panel label {
          display: flex;
          justify-content: space-between;
          align-items: center;
        }
        #panel :is(button, select, input[type='text']) {
          padding: 6px 12px;
          border: 0;
          border-radius: 10px;
          background: #faf6ef;
          color: inherit;
          font: inherit;
        }
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <aside id="panel"></aside>
  </body>
</html>
