.desktop-preview {
  --accent: light-dark(#2f6f3f, #8fcf9b);
  --border: light-dark(#d9ddd7, #383d39);

  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 56px;
  background: light-dark(#eceeea, #161817);
  color: light-dark(#1c211d, #eef1ed);
  color-scheme: light dark;
  font: 14px/20px RedditSans-Regular;

  iframe,
  aside {
    height: min(844px, 100vh - 48px);
  }

  iframe {
    width: 390px;
    border: 0;
    border-radius: 20px;
    box-shadow:
      0 0 0 8px light-dark(#1c211d, #383d39),
      0 20px 56px rgb(0 0 0 / 25%);
  }

  aside {
    width: 320px;
    overflow-y: auto;
    user-select: text;
  }

  section {
    margin-top: 12px;
    padding: 16px;
    border-radius: 12px;
    background: light-dark(#fff, #222623);
  }

  h1 {
    margin: 0;
    font: 20px/28px RedditSans-Bold;
  }

  h2 {
    margin: 0 0 4px;
    font: 15px/20px RedditSans-SemiBold;
  }

  p {
    margin: 0;
    color: light-dark(#59625b, #a9b2ab);
    overflow-wrap: anywhere;
    white-space: pre-wrap;
  }

  ul {
    max-height: 180px;
    margin: 0;
    padding: 0;
    overflow-y: auto;
  }

  label,
  li,
  .button-row {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
    padding-top: 10px;
  }

  button {
    padding: 6px 12px;
    border: 1px solid var(--border);
    border-radius: 8px;
    background: none;
    color: var(--accent);
    font: 14px/20px RedditSans-SemiBold;
    cursor: pointer;
  }

  button:hover {
    border-color: var(--accent);
  }

  .button-row button {
    flex: 1;
  }

  input {
    width: 18px;
    height: 18px;
    margin: 0;
    accent-color: var(--accent);
  }

  img {
    display: block;
    width: 100%;
    margin-top: 10px;
    border-radius: 8px;
  }
}
