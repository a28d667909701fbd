html {
  color-scheme: light dark;
  background: rgb(var(--page));
  -webkit-font-smoothing: antialiased;
}

/* The face that react-native-web gives text, for the plain inputs of dates and times. */
body {
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
}

body :focus-visible {
  outline: 2px solid rgb(var(--calm));
  outline-offset: 2px;
}

/* Controls that reach the edge of a clipping parent draw the ring inside themselves. */
body .ring-inside:focus-visible {
  outline-offset: -3px;
}

/* A field shows focus on its whole box. What takes focus only from code needs no ring. */
body :is(input, textarea, [tabindex='-1']):focus-visible {
  outline: none;
}

body .field-box:has(input:focus, textarea:focus) {
  outline: 2px solid rgb(var(--flame));
  outline-offset: -1px;
}

body .field-box:has([aria-invalid='true']:focus) {
  outline-color: rgb(var(--failed));
}

/* As on phones, text that may shrink gets narrower than its longest word, which then breaks. */
:where(.flex-1, .shrink) {
  min-width: 0;
}

/* Tailwind's pale placeholder colour must not win. An export also gives it to the empty field itself. */
body :is(input, textarea):placeholder-shown,
body :is(input, textarea)::placeholder {
  color: rgb(var(--quiet));
}

/* An icon. Like a view, it keeps its size and is drawn over what comes before it. */
.glyph {
  position: relative;
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  width: 1em;
  height: 1em;
  font: 1em glyphs;
  user-select: none;
}

textarea {
  field-sizing: content;
}

/*
 * A covered screen keeps its layout and loses only its visibility. Under the router's `display: none` a
 * list measures every row as zero, believes that it has reached its end, and loads page after page.
 */
[aria-hidden='true']:has(main) {
  display: flex !important;
  visibility: hidden;
  /* Spares the browser restyling all that is in it, on the way out and back. */
  content-visibility: hidden;
}
