.workbench {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 32px;
  min-height: 0;
  padding: 12px;
  color-scheme: light dark;
  background: light-dark(#dadbe0, #0e1014);
  color: light-dark(#14161a, #f4f5f7);
  font: 13px/1.4 Inter-Regular;
  iframe {
    flex: none;
    box-sizing: border-box;
    width: 390px;
    height: min(844px, 100%);
    padding: 16px 0;
    border: 0;
    border-radius: 16px;
    color-scheme: normal;
    background: #fff;
    box-shadow: 0 12px 48px #0003;
  }
  aside {
    display: grid;
    gap: 12px;
    width: 340px;
    max-height: 100%;
    overflow-y: auto;
  }
  section {
    display: grid;
    gap: 10px;
    padding: 16px;
    border-radius: 16px;
    background: light-dark(#fff, #171a20);
  }
  h1 {
    margin: 0;
    font: 20px Inter-Bold;
  }
  h2 {
    margin: 0;
    font: 15px Inter-SemiBold;
  }
  p,
  small {
    display: block;
    margin: 0;
    white-space: pre-line;
    overflow-wrap: anywhere;
    color: light-dark(#656b76, #9ba1ac);
  }
  p:empty {
    display: none;
  }
  form {
    display: grid;
    grid-template-columns: 1fr auto auto;
    gap: 8px;
  }
  form input,
  select,
  button {
    min-width: 0;
    padding: 9px 12px;
    border: 0;
    border-radius: 10px;
    background: light-dark(#f5f6f8, #222730);
    color: inherit;
    font: inherit;
  }
  button {
    border-radius: 20px;
    background: light-dark(#303237, #d1aa67);
    color: light-dark(#fff, #14161a);
    font-family: Inter-SemiBold;
    cursor: pointer;
  }
}
@media (prefers-color-scheme: dark) {
  .workbench iframe {
    background: #171a20;
  }
}
