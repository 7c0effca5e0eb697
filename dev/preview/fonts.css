@font-face {
  font-family: 'RedditSans-Regular';
  src: url('../../assets/fonts/RedditSans-Regular.ttf');
}

@font-face {
  font-family: 'RedditSans-Medium';
  src: url('../../assets/fonts/RedditSans-Medium.ttf');
}

@font-face {
  font-family: 'RedditSans-SemiBold';
  src: url('../../assets/fonts/RedditSans-SemiBold.ttf');
}

@font-face {
  font-family: 'RedditSans-Bold';
  src: url('../../assets/fonts/RedditSans-Bold.ttf');
}
