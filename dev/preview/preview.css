html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  font-family: system-ui, sans-serif;
}

#root {
  display: flex;
}

/* A phone's scroll bars take no space, and its inputs have no focus ring. */
* {
  scrollbar-width: none;
}

input:not([type='radio']),
textarea {
  outline: none;
}

/*
 * A phone keeps the layout of a covered screen. The web stack removes it, and
 * FlashList would then measure each row as 0 points high and render them all.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* react-native-safe-area-context reads the insets from this element's padding. */
.has-safe-area-insets body > [style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;
}

.build-status,
.frame {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  min-width: 0;
  padding: 24px;
  color-scheme: light dark;
  background: light-dark(#dde1e6, #0d1014);
  color: light-dark(#2c3e50, #e8eaed);

  h1 {
    margin: 0;
    font-size: 22px;
  }

  p {
    margin: 8px 0 0;
    font-size: 14px;
    line-height: 1.5;
  }
}

.build-status {
  flex-direction: column;

  pre {
    max-width: 100%;
    overflow: auto;
    white-space: pre-wrap;
    color: light-dark(#991b1b, #fca5a5);
  }
}

.frame {
  gap: 48px;

  iframe {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 52px);
    border: 10px solid light-dark(#15191e, #39414b);
    border-radius: 48px;
    box-shadow: 0 24px 48px rgb(0 0 0 / 25%);
  }
}

.switches {
  width: 300px;
  padding: 24px;
  border-radius: 16px;
  background: light-dark(#fff, #1e2329);
  font-size: 14px;

  fieldset {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    margin: 24px 0 0;
    padding: 0;
    border: 0;
  }

  legend {
    padding: 0 0 8px;
    font-weight: 600;
  }

  label {
    display: flex;
    align-items: center;
    gap: 6px;
    padding: 8px 12px;
    border: 1px solid light-dark(#e1e4e8, #39414b);
    border-radius: 20px;
    cursor: pointer;
  }

  label:has(:checked) {
    border-color: #2563eb;
    background: light-dark(#e8f0fe, #22324f);
  }

  input {
    margin: 0;
    accent-color: #2563eb;
  }
}

.notice {
  position: fixed;
  inset: 12px 12px auto;
  z-index: 10000;
  max-width: 360px;
  max-height: 40vh;
  margin: 0 auto;
  padding: 10px 14px;
  overflow: hidden;
  border-radius: 14px;
  background: #2a3038;
  box-shadow: 0 6px 20px rgb(0 0 0 / 35%);
  color: #fff;
  font-size: 13px;
  line-height: 1.4;
  overflow-wrap: anywhere;
  white-space: pre-line;
  unicode-bidi: plaintext;
  pointer-events: none;

  &::first-line {
    font-weight: 600;
  }
}

.map {
  position: relative;
  flex: 1;
  overflow: clip;
  user-select: none;

  canvas {
    position: absolute;
    width: 100%;
    height: 100%;
    cursor: grab;
    touch-action: none;
  }
}

.map-marker,
.map-origin,
.map-user-location {
  position: absolute;
  translate: -50% -50%;
  border-radius: 50%;
}

.map-marker {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

.map-user-location {
  width: 12px;
  height: 12px;
  border: 3px solid #fff;
  background: #2563eb;
  box-shadow: 0 0 0 12px rgb(37 99 235 / 18%);
  pointer-events: none;
}
