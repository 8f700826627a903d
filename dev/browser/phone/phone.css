@import '../fonts.css';

html {
  color-scheme: light dark;
  background: #0a1d1c;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* A chat is an inverted list, newest first. This has it read and tabbed as it is drawn. */
[role='region'] > div {
  reading-flow: source-order;
}

[role='region'] > div > div {
  reading-order: calc(-1 * sibling-index());
}

.notice {
  margin: auto;
  padding: 32px;
  color: #f3ecdf;
  font:
    15px/1.5 BricolageGrotesque-Regular,
    sans-serif;
  text-align: center;
}

/* In a desktop window, keep a phone's width. Containment holds sheets inside it too. */
@media (width > 600px) {
  body {
    width: 430px;
    margin: auto;
    contain: paint;
    outline: 1px solid #2b4441;
  }
}
