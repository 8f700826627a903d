@import '../fonts.css';

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  font: inherit;
}

html {
  background: var(--canvas);
  color: var(--text);
  font:
    15px/1.4 BricolageGrotesque-Regular,
    sans-serif;
}

:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

#root {
  display: grid;
  grid-template-columns: 340px 1fr;
  min-height: 100vh;
}

main {
  display: flex;
  flex-wrap: wrap;
  gap: 24px 4%;
  place-content: center;
  padding: 20px 16px 12px;
  background: var(--surface);
}

figure {
  flex: 1 1 336px;
  max-width: 391px;
}

iframe {
  display: block;
  width: 100%;
  height: clamp(584px, 100vh - 64px, 828px);
  border: 8px solid #050c0c;
  border-radius: 20px;
  outline: 1px solid var(--hairline);
  background: var(--canvas);
}

figcaption {
  margin-top: 12px;
  color: var(--quiet);
  font-size: 13px;
  text-align: center;

  b {
    margin-right: 4px;
    color: var(--text);
    font-family: BricolageGrotesque-SemiBold;
  }
}

@media (width >= 1080px) {
  aside {
    max-height: 100vh;
    overflow-y: auto;
    scrollbar-color: var(--hairline) transparent;
  }
}

@media (width < 1080px) {
  #root {
    grid-template-columns: minmax(0, 1fr);
  }

  main {
    order: -1;
  }
}
