.lock-screen {
  display: flex;
  flex-direction: column;
  gap: 8px;
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 16px;
  border: 0;
  background: #14161a;
  color: #f2f3f5;
  font:
    15px/1.4 system-ui,
    sans-serif;
  text-align: center;

  @media (width > 600px) {
    width: 430px;
  }

  h1 {
    margin: 56px 0 24px;
    font-size: 40px;
    font-weight: 300;
  }

  p,
  small {
    color: #aab0ba;
  }

  button {
    flex: none;
    min-height: 44px;
    border: 0;
    border-radius: 22px;
    background: #434953;
    color: inherit;
    font: inherit;
    cursor: pointer;
  }

  .card {
    display: grid;
    gap: 2px;
    padding: 12px 16px;
    border-radius: 16px;
    background: #292d34;
    overflow-wrap: anywhere;
    text-align: start;
    white-space: pre-line;
  }

  .answers {
    display: grid;
    grid-auto-columns: 1fr;
    grid-auto-flow: column;
    gap: 8px;
    margin-top: 8px;
  }

  .unlock {
    margin-top: auto;
  }
}
