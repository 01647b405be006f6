.workbench {
  color-scheme: light dark;
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  justify-content: center;
  gap: 32px;
  padding: 16px;
  overflow: auto;
  background: light-dark(#e2e8f0, #020617);
  color: light-dark(#0f172a, #f8fafc);
  font:
    14px/22px AtkinsonHyperlegibleNext-Regular,
    sans-serif;

  iframe {
    width: 390px;
    height: min(844px, 100vh - 52px);
    border: 10px solid #334155;
    border-radius: 36px;
  }

  aside {
    width: 420px;
    max-height: calc(100vh - 32px);
    overflow: auto;
  }

  section {
    margin-bottom: 12px;
    padding: 4px 16px 16px;
    border-radius: 16px;
    background: light-dark(#ffffff, #1e293b);
  }

  h1,
  h2,
  h3 {
    margin: 12px 0 4px;
    font: 16px/24px AtkinsonHyperlegibleNext-Bold;
  }

  h3 {
    font-size: 14px;
  }

  p {
    margin: 0 0 8px;
    white-space: pre-line;
    overflow-wrap: anywhere;
  }

  button {
    margin: 0 6px 0 0;
    padding: 6px 10px;
    border: 1px solid #64748b;
    border-radius: 8px;
    background: none;
    font: inherit;
    cursor: pointer;
  }

  button[aria-pressed='true'] {
    background: #0f766e;
    color: #ffffff;
  }

  code,
  mark {
    user-select: all;
  }

  small {
    display: block;
    margin: 0 0 6px 14px;
  }
}
