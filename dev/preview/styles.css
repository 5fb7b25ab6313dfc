html,
body,
#root {
  height: 100%;
  margin: 0;
  background: #161a13;
}

#root {
  display: flex;
  flex-direction: column;
  overflow: hidden;
}

/* A phone shows no scroll bars, text selection or focus ring on inputs. */
#root * {
  scrollbar-width: none;
  user-select: none;
}

input,
textarea {
  outline: none;
}

/* A covered screen keeps its layout on a phone. Without one, lists and maps measure zero heights. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* Without a GPU, Chromium crops the wrong side of a partly covered canvas unless it is masked. */
.maplibregl-canvas {
  clip-path: inset(0 round 1px);
}
