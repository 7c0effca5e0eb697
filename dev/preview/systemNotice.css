aside {
  position: fixed;
  inset: 12px 12px auto;
  z-index: 10000;
  max-width: 360px;
  margin: auto;
  padding: 12px 16px;
  border-radius: 14px;
  background: #26292b;
  box-shadow: 0 8px 24px rgb(0 0 0 / 30%);
  color: #fff;
  font: 14px/20px RedditSans-Regular;
  pointer-events: none;
}

header {
  font-family: RedditSans-SemiBold;
}

p {
  display: -webkit-box;
  margin: 2px 0 0;
  overflow: hidden;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 4;
}

img {
  display: block;
  max-width: 100%;
  max-height: 160px;
  margin-top: 8px;
  border-radius: 8px;
}
