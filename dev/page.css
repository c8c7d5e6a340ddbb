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

/* A phone takes a covered screen away; a browser leaves it in the Tab key's path. */
[aria-hidden='true'] :is(button, input, textarea, [tabindex]) {
  interactivity: inert;
}
